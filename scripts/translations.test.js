// Holds the words in locales/ and the code that asks for them to each other.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { FEEDBACK_CODES, MUSCLE_GROUPS, SET_KINDS } from '@gym-station/core/limits';
import { ADVICE_CODES, CUE_CODES } from '@gym-station/core/workout';
import { readTranslations } from '../server/src/translations.js';

const ROOT = join(import.meta.dirname, '..');
const SOURCE_FOLDERS = [
  'core/src',
  'server/src',
  'tablet/app',
  'tablet/components',
  'tablet/hooks',
  'tablet/services',
];
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const source = SOURCE_FOLDERS.flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /\.(jsx?|html)$/.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8')),
).join('\n');

const flatten = (words, path = []) =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[[...path, name].join('.'), value]]
      : flatten(value, [...path, name]),
  );

/** Each key, without its plural forms, and the values that its sentences take. */
function valuesByKey(words) {
  const byKey = {};
  for (const [fullKey, sentence] of flatten(words)) {
    const key = fullKey.replace(PLURAL_FORM, '');
    const names = Array.from(sentence.matchAll(/{{(\w+)/g), ([, name]) => name);
    byKey[key] = [...new Set([...(byKey[key] ?? []), ...names])].sort();
  }
  return byKey;
}

const translations = readTranslations();
const english = valuesByKey(translations.en);
const keys = Object.keys(english);

const subjects = Object.keys(translations.en).join('|');
const quoted = (pattern) =>
  new Set(Array.from(source.matchAll(new RegExp(pattern, 'g')), ([, key]) => key));
const askedWhole = quoted(`(?:\\bt\\(\\s*|data-[\\w-]+=)['"]((?:${subjects})\\.[\\w.]+)['"]`);
const mentioned = quoted(`['"]((?:${subjects})\\.[\\w.]+)['"]`);
const askedByCode = quoted(`\`((?:${subjects})[\\w.]*)\\.\\$\\{`);

for (const [language, words] of Object.entries(translations)) {
  test(`${language} has English’s keys and values, and no plural without its forms`, () => {
    assert.deepEqual(valuesByKey(words), english);
    const sentences = Object.fromEntries(flatten(words));
    const forms = new Set(
      [0, 1, 2, 5, 1.5].map((count) => new Intl.PluralRules(language).select(count)),
    );
    const missing = Object.keys(sentences)
      .filter((key) => PLURAL_FORM.test(key))
      .flatMap((key) => Array.from(forms, (form) => key.replace(PLURAL_FORM, `_${form}`)))
      .filter((key) => !sentences[key]);
    assert.deepEqual(missing, []);
  });
}

test('every key that the code asks for has words', () => {
  const chips = [...FEEDBACK_CODES, 'on_tempo'];
  const codesUnder = {
    'coach.cue': CUE_CODES,
    'common.muscleGroup': MUSCLE_GROUPS,
    'common.setKind': SET_KINDS,
    'execution.chip': chips,
    'execution.cue': CUE_CODES.filter((code) => !chips.includes(code)),
    'summary.finding': ADVICE_CODES,
  };
  const coded = Object.entries(codesUnder).flatMap(([group, codes]) =>
    codes.map((code) => `${group}.${code}`),
  );
  assert.deepEqual(
    [...askedWhole, ...coded].filter((key) => !english[key]),
    [],
  );

  const isEmpty = (group) => !keys.some((key) => key.startsWith(`${group}.`));
  assert.deepEqual([...askedByCode].filter(isEmpty), []);
});

test('every key is used, whole or by a code that something produces', () => {
  function isUsed(key) {
    const [, group, code] = key.match(/^(.*)\.(.*)$/);
    return (
      mentioned.has(key) || (askedByCode.has(group) && new RegExp(`\\b${code}\\b`).test(source))
    );
  }
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});
