import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inNaturalOrder, isSameName, matchesSearch, tidyName } from '@gym-station/core/names';

test('a name is stored with single spaces, and otherwise as typed', () => {
  assert.equal(tidyName('\ufeff Poulie \u00a0 haute\u200b Nº 2 '), 'Poulie haute Nº 2');
  assert.equal(tidyName('Ma\u0301quina'), 'Máquina');
});

test('case, accents, width and spacing make no new name, and a number does', () => {
  for (const typed of ['máquina 2', 'MAQUINA  2 ', 'Ma\u0301quina\u00a02', 'Máquina ２']) {
    assert.ok(isSameName(typed, 'Máquina 2'), typed);
  }
  assert.ok(!isSameName('Máquina 20', 'Máquina 2'));
});

test('a search finds its words anywhere, and treats punctuation as text', () => {
  const name = 'Extensão de pernas (02)';
  for (const search of ['', ' PERNAS  extensao', '(02', 'tens']) {
    assert.ok(matchesSearch(name, search), search);
  }
  for (const search of ['pernas 03', '.*']) assert.ok(!matchesSearch(name, search), search);
});

test('names are ordered as people count', () => {
  const names = ['2', '10', 'Ábdomen', 'leg press 2', 'Leg press 03', 'Leg press 10', 'Row'];
  const shuffled = [...names].reverse().map((name) => ({ name }));
  assert.deepEqual(
    inNaturalOrder(shuffled).map(({ name }) => name),
    names,
  );
});
