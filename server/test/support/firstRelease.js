/*
 * In fixtures/1.1.0 is a database of each kind that release 1.1.0 wrote, with what its server then
 * answered to apps, and the calls that its tablet went on to make.
 */
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sqliteFileIn } from '../../src/database/sqlite.js';
import { runSql } from './database.js';

const unpack = (name) =>
  gunzipSync(readFileSync(new URL(`../fixtures/1.1.0/${name}.gz`, import.meta.url)));

/** Puts that release's database in an empty location, and gives what was recorded with it. */
export async function installFirstRelease({ url, folder }) {
  if (url) await runSql(url, String(unpack('postgres.sql')));
  else writeFileSync(sqliteFileIn(folder), unpack('gym-station.sqlite'));
  return JSON.parse(unpack(`${url ? 'postgres' : 'sqlite'}-answers.json`));
}

function onlyFieldsOf(model, value) {
  if (!(model instanceof Object && value instanceof Object)) return value;
  if (Array.isArray(value)) return value.map((item, n) => onlyFieldsOf(model[n], item));
  return Object.fromEntries(
    Object.keys(model).map((key) => [key, onlyFieldsOf(model[key], value[key])]),
  );
}

/** An answer may have gained fields, and must be the same in all that it had. */
export const assertStillAnswers = (answer, before, what) =>
  assert.deepEqual({ [what]: onlyFieldsOf(before, answer) }, { [what]: before });
