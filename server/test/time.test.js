import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { localTime } from '../src/time.js';

// With clocks that change at midnight, by half an hour, and four times a year.
const ZONES = ['Europe/Lisbon', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca'];

test('a local day and hour are those of a wall clock, also around a change of the clocks', () => {
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
  const shown = (timeMs, timeZone) => new Date(timeMs).toLocaleString('sv', { timeZone });
  function check(timeMs, timeZone) {
    const { day, hour } = localTime(timeMs, timeZone);
    assert.equal(`${day} ${String(hour).padStart(2, '0')}`, shown(timeMs, timeZone).slice(0, 13));
  }

  fc.assert(fc.property(times, fc.constantFrom(...ZONES), check), { numRuns: 2_000 });
  for (let hours = -48; hours <= 48; hours += 1) {
    check(Date.UTC(2026, 2, 29, hours), 'Europe/Lisbon');
  }
});
