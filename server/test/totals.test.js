import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '@gym-station/core/numbers';
import fc from 'fast-check';
import { inTransaction } from '../src/database/transaction.js';
import { eraseSessionsOf } from '../src/sessions/erase.js';
import { createSessionStore } from '../src/sessions/upload.js';
import { endOfDay, startOfDay } from '../src/totals/calendar.js';
import { completeTotals, markTotalsStale, rebuildTotals } from '../src/totals/rebuild.js';
import { startApi } from './support/api.js';
import { times } from './support/client.js';
import { runCommand } from './support/command.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();
const { context } = api;
const gym = await api.newGym();
const machines = await times(3, () => gym.newMachine());
const people = [...(await times(3, () => gym.newMember())), null];
// As two server processes would have.
const stores = [createSessionStore(context), createSessionStore(context)];

const TIME_ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Pago_Pago',
];
// A new year, a short month's end, the clocks changing at midnight in Havana, and a plain day.
const CORNERS = ['2025-01-01', '2025-03-01', '2025-03-09', '2025-06-17', '2025-11-02'];

const anyTime = fc
  .tuple(fc.constantFrom(...CORNERS), fc.integer({ min: -120, max: 120 }))
  .map(([day, quarterHours]) => new Date(Date.parse(day) + quarterHours * 900_000).toISOString());
const anyEdge = fc.oneof(
  anyTime,
  anyTime.map((time) => time.slice(0, 10)),
);
const anyPeriod = fc.record({ from: anyEdge, to: anyEdge }, { requiredKeys: [] });

const anyUpload = fc.record({
  machine: fc.nat(machines.length - 1),
  person: fc.nat(people.length - 1),
  fields: fc.record({
    startedAt: anyTime,
    setCount: fc.integer({ min: 1, max: 3 }),
    totalWorkJ: fc.nat(90_000).map((tenths) => tenths / 10),
  }),
});
const anyChange = fc.oneof(
  { weight: 8, arbitrary: fc.record({ upload: anyUpload }) },
  { weight: 3, arbitrary: fc.record({ deleted: fc.nat() }) },
  { weight: 1, arbitrary: fc.record({ repeated: fc.nat() }) },
);
/** What happens at the same time, and then perhaps a whole history is erased. */
const anyMoment = fc.record(
  {
    changes: fc.array(anyChange, { maxLength: 12 }),
    timeZone: fc.constantFrom(...TIME_ZONES),
    erasedPerson: fc.integer({ min: 0, max: 9 }),
  },
  { requiredKeys: ['changes'] },
);

/** The report, worked out from the uploads with none of the server's code. */
function expectedUsage({ kept, timeZone }, { from, to }) {
  const wallClock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const placed = [...kept].map(({ session, owner }) => {
    const [day, time] = wallClock.format(new Date(session.startedAt)).split(' ');
    return { ...session, owner, day, hour: parseInt(time, 10) };
  });
  const valueFor = (edge, { day, startedAt }) => (edge.length === 10 ? day : startedAt);
  const chosen = placed.filter(
    (session) => (!from || valueFor(from, session) >= from) && (!to || valueFor(to, session) <= to),
  );

  const addUp = (sessions) => ({
    sessions: sessions.length,
    anonymousSessions: sessions.filter(({ owner }) => !owner).length,
    sets: sum(sessions.map(({ sets }) => sets.length)),
    reps: sum(sessions.map(({ totalReps }) => totalReps)),
    workJ: sum(sessions.map(({ totalWorkJ }) => Math.round(totalWorkJ * 10))) / 10,
    activeMs: sum(sessions.flatMap(({ sets }) => sets.map(({ durationMs }) => durationMs))),
  });
  const by = (field) =>
    [...new Set(chosen.map((session) => session[field]))].map((value) => ({
      [field]: value,
      ...addUp(chosen.filter((session) => session[field] === value)),
    }));
  return {
    byMachine: new Set(
      machines.map(({ id, name }) => ({
        machineId: id,
        machineName: name,
        ...addUp(chosen.filter(({ machineId }) => machineId === id)),
      })),
    ),
    byDay: by('day').sort((a, b) => b.day.localeCompare(a.day)),
    byHour: by('hour').sort((a, b) => a.hour - b.hour),
    totals: { ...addUp(chosen), members: new Set(chosen.flatMap(({ owner }) => owner ?? [])).size },
  };
}

async function storedTotals() {
  const all = (table) => context.db.selectFrom(table).selectAll();
  const rows = [
    ...(await all('usageTotals')
      .where((eb) => eb.or([eb('sessions', '<>', 0), eb('workMilliJ', '<>', 0)]))
      .execute()),
    ...(await all('attendance').execute()),
  ];
  return rows.map((row) => JSON.stringify(row)).sort();
}

const send = ({ session, owner }, n) =>
  stores[n % 2]({ tablet: { gymId: gym.id }, workout: owner && { userId: owner.id } }, session);

async function play(truth, { changes, timeZone, erasedPerson }) {
  const earlier = [...truth.sent];

  async function change({ upload, deleted, repeated }, n) {
    if (upload) {
      const workout = {
        session: sessionOn(machines[upload.machine], upload.fields),
        owner: people[upload.person],
      };
      truth.sent.push(workout);
      truth.kept.add(workout);
      return send(workout, n);
    }
    const workout = earlier[(deleted ?? repeated) % earlier.length];
    if (workout && deleted === undefined) return send(workout, n);
    if (truth.kept.delete(workout))
      await (workout.owner ?? gym.admin).delete(`/sessions/${workout.session.id}`);
  }
  await Promise.all([
    ...changes.map(change),
    timeZone && gym.admin.patch(`/gyms/${gym.id}`, { timeZone }),
  ]);
  truth.timeZone = timeZone ?? truth.timeZone;

  const leaver = people[erasedPerson];
  if (!leaver) return;
  await eraseSessionsOf(context, leaver.id);
  for (const workout of truth.kept) if (workout.owner === leaver) truth.kept.delete(workout);
}

async function startAfresh() {
  await gym.admin.patch(`/gyms/${gym.id}`, { timeZone: 'UTC' });
  for (const table of ['sessions', 'results']) await context.db.deleteFrom(table).execute();
  await rebuildTotals(context);
  return { sent: [], kept: new Set(), timeZone: 'UTC' };
}

test('after any uploads, deletions and changes of zone, totals equal a rebuild and the truth', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyMoment, { minLength: 2, maxLength: 6 }),
      fc.array(anyPeriod, { minLength: 6, maxLength: 6 }),
      async (moments, periods) => {
        const truth = await startAfresh();
        for (const moment of moments) await play(truth, moment);

        for (const period of [{}, ...periods]) {
          const usage = await gym.admin.get(`/gyms/${gym.id}/usage?${new URLSearchParams(period)}`);
          assert.deepEqual(
            { ...usage, byMachine: new Set(usage.byMachine) },
            expectedUsage(truth, period),
          );
        }
        const kept = await storedTotals();
        await rebuildTotals(context);
        assert.deepEqual(kept, await storedTotals());
      },
    ),
    { numRuns: 20, endOnFailure: true },
  ));

test('a day starts at its first instant, also where midnight is skipped or comes twice', () => {
  const startOf = (day, timeZone) => new Date(startOfDay(day, timeZone)).toISOString();
  assert.equal(startOf('2025-03-09', 'America/Havana'), '2025-03-09T05:00:00.000Z');
  assert.equal(startOf('2025-11-02', 'America/Havana'), '2025-11-02T04:00:00.000Z');
  // In Santiago the clocks go back from midnight to 23:00, so the day before is the long one.
  assert.equal(startOf('2025-04-06', 'America/Santiago'), '2025-04-06T04:00:00.000Z');
});

test('sessions and reports follow a new time zone, also if the server stopped half way', async () => {
  const { gym: moved, ana, tablet } = await api.newStation();
  const { id } = await tablet.train(ana, { startedAt: '2025-03-31T20:00:00Z' });
  await inTransaction(context, async (inner) => {
    await inner.db
      .updateTable('gyms')
      .set({ timeZone: 'Asia/Tokyo' })
      .where('id', '=', moved.id)
      .execute();
    await markTotalsStale(inner, moved.id);
  });

  await completeTotals(context);

  const { byDay, byHour } = await moved.admin.get(`/gyms/${moved.id}/usage`);
  assert.deepEqual(
    [...byDay.map(({ day }) => day), ...byHour.map(({ hour }) => hour)],
    ['2025-04-01', 5],
  );
  const { items } = await ana.get('/sessions?from=2025-04-01');
  assert.deepEqual([items[0].id, items[0].day], [id, '2025-04-01']);
  assert.equal((await ana.get(`/users/${ana.id}/progress`)).items[0].period, '2025-04-01');
});

test('rebuild-totals brings back totals that were lost', async () => {
  const { gym: other, ana, tablet } = await api.newStation();
  await tablet.train(ana);
  const before = await other.admin.get(`/gyms/${other.id}/usage`);
  for (const table of ['usageTotals', 'attendance']) await context.db.deleteFrom(table).execute();

  assert.equal(runCommand(api.location, ['rebuild-totals']).status, 0);

  assert.deepEqual(await other.admin.get(`/gyms/${other.id}/usage`), before);
  assert.deepEqual([before.totals.sessions, before.totals.members], [1, 1]);
});

test('a day ends at the same instant, whatever the server’s own time zone', (t) => {
  const ownZone = process.env.TZ;
  t.after(() => (ownZone ? (process.env.TZ = ownZone) : delete process.env.TZ));
  for (const serverZone of ['UTC', 'America/Sao_Paulo', 'Europe/Lisbon']) {
    process.env.TZ = serverZone;
    // Midnight comes twice in the Azores that night, and the day is over at the first.
    assert.equal(endOfDay('2027-10-30', 'Atlantic/Azores'), Date.UTC(2027, 9, 31, 0));
  }
});
