import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { allPages, assertRefused, idsOf } from './support/client.js';
import { coachedStation, lifted, planPath, setOf } from './support/lifted.js';

const api = await startApi();

const WARM_UP = { kind: 'warmup', reps: 10, loadKg: 20, restS: 45 };
const WORK = { kind: 'work', reps: 8, loadKg: 42.5, restS: 90 };
const PLAN = {
  sets: [WARM_UP, WORK, WORK],
  tempo: { liftS: 1, holdS: 1, lowerS: 3 },
  stopAtSpeedLossPercent: 25,
  note: 'Pad at 3\n<b>{{slow}}</b> "down"',
};

const plansOf = async (person, reader = person) =>
  (await reader.get(`/users/${person.id}/plans`)).items;

test('a trainer’s plan reaches the student, and her login on that machine alone', async () => {
  const { gym, ana, tomas, tablet, path } = await coachedStation(api);
  const plan = await tomas.put(path, PLAN);

  assert.deepEqual(plan, {
    ...PLAN,
    id: plan.id,
    updatedAt: plan.updatedAt,
    gymId: gym.id,
    gymName: gym.name,
    machineId: tablet.machine.id,
    machineName: tablet.machine.name,
    functionId: tablet.machine.functions[0].id,
    functionName: 'Chest press',
    muscleGroup: 'chest',
    author: { id: tomas.id, name: 'Tomás' },
    lastResult: null,
  });
  assert.deepEqual(await plansOf(ana), [plan]);
  assert.deepEqual((await tablet.logIn(ana)).plans, [plan]);
  assert.deepEqual((await tablet.logIn(tomas)).plans, []);
  assert.deepEqual((await (await gym.newTablet()).logIn(ana)).plans, []);
});

test('only the sets are required, and a plan that was read can be sent back', async () => {
  const { ana, tablet, path } = await coachedStation(api);
  const first = await ana.put(path, { sets: [{ reps: 5 }] });
  assert.deepEqual(first.sets, [{ kind: 'work', reps: 5, loadKg: null, restS: 60 }]);
  assert.deepEqual([first.tempo, first.stopAtSpeedLossPercent, first.note], [null, null, null]);

  const second = await ana.put(path, { ...first, note: 'Again' });
  assert.notEqual(second.id, first.id);
  const row = await ana.put(planPath(ana, tablet.machine, 1), PLAN);
  const pages = await allPages(ana, `/users/${ana.id}/plans?limit=1`);
  assert.deepEqual(pages.flatMap(idsOf).sort(), [second.id, row.id].sort());
});

test('a plan past a limit is refused by field, and the earlier one stays', async () => {
  const { ana, path } = await coachedStation(api);
  const kept = await ana.put(path, { ...PLAN, tempo: { liftS: 4.1, holdS: 1.7, lowerS: 8.2 } });
  for (const [field, change] of [
    ['sets', { sets: [] }],
    ['sets', { sets: Array(11).fill(WORK) }],
    ['sets[0].reps', { sets: [{ ...WORK, reps: 51 }] }],
    ['sets[0].restS', { sets: [{ ...WORK, restS: 5 }] }],
    ['sets[0].weight', { sets: [{ reps: 8, weight: 40 }] }],
    ['tempo', { tempo: { liftS: 5, holdS: 5, lowerS: 4.5 } }],
    ['note', { note: 'x'.repeat(281) }],
  ]) {
    const { status, body } = await ana.send('PUT', path, { ...PLAN, ...change });
    assert.deepEqual([status, body.field], [400, field]);
  }
  assert.deepEqual(await plansOf(ana), [kept]);
});

test('of edits made from the same plan, one is saved', async () => {
  const { ana, tomas, path } = await coachedStation(api);
  const { id } = await tomas.put(path, PLAN);
  const answers = await Promise.all(
    [ana, tomas, ana, tomas].map((author) => author.send('PUT', path, { ...PLAN, replaces: id })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  const { body: saved } = answers.find(({ status }) => status === 200);
  assert.deepEqual(await plansOf(ana), [saved]);

  await ana.delete(path);
  await assertRefused(tomas.send('PUT', path, { ...PLAN, replaces: saved.id }), 409, 'conflict');
  await Promise.all([ana.put(path, PLAN), tomas.put(path, PLAN)]);
  assert.equal((await plansOf(ana)).length, 1);
});

test('neither a deletion nor a first plan passes over a plan that its sender has not seen', async () => {
  const { ana, tomas, path } = await coachedStation(api);
  const first = await tomas.put(path, { ...PLAN, replaces: null });
  await assertRefused(ana.send('PUT', path, { ...PLAN, replaces: null }), 409, 'conflict');

  const second = await ana.put(path, PLAN);
  await assertRefused(tomas.send('DELETE', path, { replaces: first.id }), 409, 'conflict');
  assert.deepEqual(await plansOf(ana), [second]);
  assert.equal((await tomas.send('DELETE', path, { replaces: second.id })).status, 204);
  assert.deepEqual(await plansOf(ana), []);
});

test('a trainer neither writes nor reads at the student’s other gym', async () => {
  const { ana, tomas, path } = await coachedStation(api);
  const other = await api.newStation();
  await other.gym.setMember(ana, {});
  await other.gym.setMember(tomas, { role: 'student' });
  const otherPath = planPath(ana, other.tablet.machine);
  await ana.put(otherPath, PLAN);
  const here = await tomas.put(path, PLAN);

  await assertRefused(tomas.send('PUT', otherPath, PLAN), 404, 'not_found');
  await assertRefused(tomas.send('DELETE', otherPath), 404, 'not_found');
  assert.deepEqual(await plansOf(ana, tomas), [here]);
  assert.equal((await plansOf(ana)).length, 2);

  const { tablet: strange } = await api.newStation();
  await assertRefused(ana.send('PUT', planPath(ana, strange.machine), PLAN), 404, 'not_found');
});

test('a plan stays with the student when its author loses access, or their account', async () => {
  const { ana, tomas, path } = await coachedStation(api);
  const plan = await tomas.put(path, PLAN);
  await tomas.delete(`/me/students/${ana.id}`);
  await assertRefused(tomas.send('PUT', path, PLAN), 404, 'not_found');
  await assertRefused(tomas.send('GET', `/users/${ana.id}/plans`), 404, 'not_found');
  assert.deepEqual(await plansOf(ana), [plan]);

  await tomas.delete('/me');
  assert.deepEqual(await plansOf(ana), [{ ...plan, author: { id: null, name: null } }]);
});

test('lastResult is of the newest session with the plan’s id, and follows deletions', async () => {
  const { ana, tomas, tablet, path } = await coachedStation(api);
  const { id: planId } = await tomas.put(path, PLAN);
  const train = (days, ...work) =>
    tablet.train(ana, lifted(days, [setOf(10, 20, { kind: 'warmup' }), ...work], { planId }));
  const lastResult = async () => (await plansOf(ana, tomas))[0].lastResult;

  const missed = await train(1, setOf(8, 42.5), setOf(6, 42.5));
  const met = await train(3, setOf(8, 41.5), setOf(9, 42.5));
  await tablet.train(ana, lifted(0, [setOf(3, 10)]));
  const result = { plannedReps: 16 };
  assert.deepEqual(await lastResult(), {
    ...result,
    sessionId: missed.id,
    doneReps: 14,
    metTargets: false,
  });

  await ana.delete(`/sessions/${missed.id}`);
  assert.deepEqual(await lastResult(), {
    ...result,
    sessionId: met.id,
    doneReps: 17,
    metTargets: true,
  });
  await tomas.put(path, PLAN);
  assert.equal(await lastResult(), null);
});

test('a workout whose plan is gone is stored, and judged by the plan that it had', async () => {
  const { ana, tomas, tablet, path } = await coachedStation(api);
  const { id: planId } = await tomas.put(path, { sets: [WORK, WORK, WORK] });
  await tomas.delete(path);
  const set = setOf(8, 42.5, { targetReps: 8, targetLoadKg: 42.5 });
  const { id } = await tablet.train(ana, lifted(1, [set, set], { planId }));
  await tablet.train(ana, lifted(2, [set, set], { planId: 'never-a-plan' }));

  const stored = await ana.get(`/sessions/${id}`);
  assert.deepEqual([stored.planId, stored.sets[0].targetLoadKg], [planId, 42.5]);
  const [{ recent }] = (await tomas.get('/me/students')).items;
  assert.deepEqual(recent, { sessions: 2, reps: 32, plannedSessions: 2, metTargets: 1 });
});

test('a retired machine takes no plan and offers none, but an export still has it', async () => {
  const { gym, ana, tablet, path } = await coachedStation(api);
  const plan = await ana.put(path, PLAN);
  await gym.admin.delete(`/machines/${tablet.machine.id}`);
  assert.deepEqual((await ana.get('/me/export')).plans, [plan]);
  assert.deepEqual(await plansOf(ana), []);
  await assertRefused(ana.send('PUT', path, PLAN), 404, 'not_found');
});
