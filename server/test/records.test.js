import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMissingResults } from '../src/records/results.js';
import { startApi } from './support/api.js';
import { allPages } from './support/client.js';
import { coachedStation, lifted, setOf } from './support/lifted.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();

const recordsOf = async (person, reader = person) =>
  (await reader.get(`/users/${person.id}/records`)).items;

test('the heaviest set and the best estimate may come from different sessions', async () => {
  const { ana, tablet } = await api.newStation();
  assert.deepEqual(await recordsOf(ana), []);
  const many = await tablet.train(ana, lifted(9, [setOf(20, 50, { rangeCm: 32 })]));
  const single = await tablet.train(ana, lifted(8, [setOf(3, 40), setOf(1, 65)]));

  const [records] = await recordsOf(ana);
  assert.deepEqual(records.heaviest, { loadKg: 65, reps: 1, sessionId: single.id });
  // 50 × (1 + 12 / 30): only 12 of the 20 reps are credited.
  assert.deepEqual(records.bestEstimate, { oneRepMaxKg: 70, sessionId: many.id });
  assert.equal(records.usualRangeCm, 31);

  const login = await tablet.logIn(ana);
  assert.deepEqual([login.records, login.knownLoadsKg], [[records], [40, 50, 65]]);
});

test('warm-ups, unconfirmed sets and short reps earn nothing', async () => {
  const { ana, tablet } = await api.newStation();
  const sets = [
    setOf(5, 90, { kind: 'warmup' }),
    setOf(5, 90, { unconfirmed: true }),
    setOf(5, 90, { rep: { feedback: ['short_range'] } }),
  ];
  await tablet.train(ana, lifted(5, sets));
  // 25 cm is under 85% of the usual 30.
  await tablet.train(ana, lifted(4, [setOf(5, 100, { rangeCm: 25 })]));
  const [{ heaviest, bestEstimate }] = await recordsOf(ana);
  assert.deepEqual([heaviest, bestEstimate], [null, null]);
});

test('a set is judged by the usual range on its arrival, whatever that becomes', async () => {
  const { ana, tablet } = await api.newStation();
  const early = await tablet.train(ana, lifted(20, [setOf(5, 80, { rangeCm: 20 })]));
  for (const [at, rangeCm] of [50, 38, 39, 40, 41, 60].entries()) {
    await tablet.train(ana, lifted(10 - at, [setOf(5, 40, { rangeCm })]));
  }
  const [{ heaviest, usualRangeCm }] = await recordsOf(ana);
  assert.deepEqual([heaviest.sessionId, usualRangeCm], [early.id, 40]);
});

test('a load that inertia inflated stands at its true weight, and an entered one as stored', async () => {
  const { gym, tablet } = await api.newStation();
  const fromBefore = (loadKg, rep) => ({
    ...setOf(5, 40, { rep: { peakForceN: undefined, peakKg: 62.4, ...rep } }),
    loadKg,
  });
  for (const [set, trueKg] of [
    [fromBefore(62.4), 40],
    [fromBefore(45), 45],
    [fromBefore(62.4, { workJ: 0 }), 62.4],
  ]) {
    const person = await gym.newMember();
    await tablet.train(person, lifted(1, [set]));
    assert.equal((await recordsOf(person))[0].heaviest.loadKg, trueKg);
  }
});

test('a record set at another gym shows to nobody here', async () => {
  const { gym, ana, tomas, tablet } = await coachedStation(api);
  const other = await api.newStation();
  await other.gym.setMember(ana, {});
  await other.tablet.train(ana, lifted(1, [setOf(5, 99)]));
  await tablet.train(ana, lifted(30, [setOf(5, 40)]));

  const loadsIn = (records) => records.map(({ heaviest }) => heaviest.loadKg).sort();
  const ownPages = await allPages(ana, `/users/${ana.id}/records?limit=1`);
  assert.deepEqual(loadsIn(ownPages.flatMap(({ items }) => items)), [40, 99]);
  for (const reader of [tomas, gym.admin])
    assert.deepEqual(loadsIn(await recordsOf(ana, reader)), [40]);
  assert.deepEqual(loadsIn((await tablet.logIn(ana)).records), [40]);
});

test('once a member has left, those who still read their sessions read their records', async () => {
  const { gym, ana, tomas, tablet } = await coachedStation(api);
  const [session, neverTrained] = [await tablet.train(ana), await gym.newMember()];
  for (const member of [ana, neverTrained]) await member.delete(`/me/gyms/${gym.id}`);

  assert.equal((await recordsOf(ana, gym.admin))[0].heaviest.sessionId, session.id);
  for (const subject of ['records', 'plans', 'progress']) {
    const statusFor = async (reader, { id }) =>
      (await reader.send('GET', `/users/${id}/${subject}`)).status;
    assert.equal(await statusFor(gym.admin, ana), 200);
    assert.equal(await statusFor(tomas, ana), 404);
    assert.equal(await statusFor(gym.admin, neverTrained), 404);
  }
});

test('records follow uploads in any order or at once, deletions, and a rebuild', async () => {
  const { gym, tomas, tablet } = await coachedStation(api);
  const workout = fc.record({
    days: fc.integer({ min: 0, max: 20 }).map((days) => days + 0.5),
    loadKg: fc.constantFrom(30, 40, 50, 60),
    isDeleted: fc.boolean(),
    isAwaited: fc.boolean(),
  });
  const workouts = fc.uniqueArray(workout, {
    selector: ({ days }) => days,
    minLength: 3,
    maxLength: 7,
  });

  const holds = fc.asyncProperty(workouts, async (all) => {
    const ana = await gym.newMember();
    await ana.put(`/me/trainers/${tomas.id}`);
    const sessions = all.map(({ days, loadKg }) =>
      sessionOn(tablet.machine, lifted(days, [setOf(5, loadKg)])),
    );
    const tokens = [];
    while (tokens.length < all.length) tokens.push((await tablet.logIn(ana)).token);
    const uploads = [];
    for (const [at, { isAwaited }] of all.entries()) {
      uploads.push(tablet.upload(sessions[at], tokens[at]));
      if (isAwaited) await uploads[at];
    }
    await Promise.all(uploads);
    for (const [at, { isDeleted }] of all.entries()) {
      if (isDeleted) await ana.delete(`/sessions/${sessions[at].id}`);
    }

    // The first to lift the most holds the record, and it is news if that was this week.
    const [holder] = all
      .filter(({ isDeleted }) => !isDeleted)
      .sort((a, b) => b.loadKg - a.loadKg || b.days - a.days);
    const truth = [sessions[all.indexOf(holder)]?.id, holder?.days < 7];
    async function shown() {
      const { flags } = (await tomas.get('/me/students')).items.find(({ id }) => id === ana.id);
      return [(await recordsOf(ana))[0]?.heaviest.sessionId, flags.includes('new_record')];
    }
    assert.deepEqual(await shown(), truth);
    await api.context.db.deleteFrom('results').where('userId', '=', ana.id).execute();
    await addMissingResults(api.context);
    assert.deepEqual(await shown(), truth);
  });
  await fc.assert(holds, { numRuns: 15, seed: 13 });
});
