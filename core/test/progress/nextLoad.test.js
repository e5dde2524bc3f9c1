import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadsOf, suggestNextLoad } from '../../src/progress/index.js';
import { fromKg, toKg } from '../../src/units.js';
import { olderSet, session, set } from './sessions.js';

const FIVES = [30, 35, 40, 45, 50];
const nextKg = (loadKg, knownLoadsKg, weightUnit) =>
  suggestNextLoad(session([set(8, loadKg), set(8, loadKg)]), { knownLoadsKg, weightUnit }).loadKg;

const STACKS = [
  ['the next pin that someone has used', 40, FIVES, 45],
  ['one plate past the heaviest so far', 50, FIVES, 55],
  ['a pin that everyone has skipped', 40, [30, 35, 40, 50], 45],
  ['plates of 7 kg', 42, [28, 35, 42], 49],
  ['plates of 10 kg', 30, [20, 30, 40], 40],
  ['an add-on weight', 40, [...FIVES, 42.5], 42.5],
  ['plates of 1.25 kg', 12.5, [10, 11.25, 12.5], 13.75],
  ['plates that grow down the stack', 15, [5, 7.5, 10, 12.5, 15, 20, 25], 20],
  ['noisy readings', 40.1, [34.8, 35.1, 39.9, 40.2, 40.3, 44.7, 44.9], 45],
  ['one odd load among the pins', 50, [...FIVES, 20, 25, 33], 55],
  ['no other load', 40, [39.9, 40.2], null],
  ['loads too far apart to be neighbours', 40, [20, 80], null],
  ['the heaviest load there can be', 1000, [990, 995], null],
];

for (const [name, loadKg, knownLoadsKg, expectedKg] of STACKS) {
  test(`the next load, with ${name}`, () => assert.equal(nextKg(loadKg, knownLoadsKg), expectedKg));
}

test('a stack marked in pounds gets a round number of pounds', () => {
  const readingsKg = [36.3, 40.8, 45.4];
  assert.equal(fromKg(nextKg(toKg(100, 'lb'), readingsKg, 'lb'), 'lb'), 110);
});

test('it is earned only when every work set met its reps at full range', () => {
  const suggest = (sets, fields, usualRangeCm = 30) =>
    suggestNextLoad(session(sets, { targetSets: 2, ...fields }), {
      usualRangeCm,
      knownLoadsKg: FIVES,
    });
  const full = set(8, 40);

  assert.equal(suggest([set(3, 20, { kind: 'warmup' }), set(8, 35), full]).loadKg, 45);
  assert.ok(suggest([full, set([...Array(8).fill(30), 12], 40)]), 'a short rep past the target');
  assert.equal(suggest([full, set(7, 40)]), null);
  assert.equal(suggest([full, set([...Array(7).fill(30), 20], 40)]), null);
  assert.equal(suggest([full, set([8, ...Array(7).fill(30)], 40)], {}, null), null);
  assert.equal(suggest([full, full], {}, 40), null);
  assert.equal(suggest([full, full], { targetSets: 3 }), null);
  assert.equal(suggest([full, set(5, 40), set(3, 30, { kind: 'drop' })]), null);
  assert.equal(suggest([full, set(8, 40, { unconfirmed: true })]), null);
  assert.equal(suggest([set(8, 0), set(8, 0)]), null);
});

test('one heavy rep after the target is not the load to go on from', () => {
  const parts = [set(8, 30, { setNumber: 1 }), set(1, 50, { setNumber: 1 })];
  const next = suggestNextLoad(session(parts, { targetSets: 1 }), { knownLoadsKg: FIVES });
  assert.equal(next.loadKg, 35);
});

test('a session shows its true loads, each once', () => {
  const sets = [set(5, 13.75), set(5, 40.01), olderSet(40, [48, 48]), set(5, 0)];
  assert.deepEqual(loadsOf(session(sets)), [13.75, 40]);
});
