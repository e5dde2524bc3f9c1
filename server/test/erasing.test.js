import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseSessionsOf } from '../src/sessions/erase.js';
import { createSessionStore } from '../src/sessions/upload.js';
import { startApi } from './support/api.js';
import { assertRefused, idsOf, times } from './support/client.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();

test('an admin may delete their own gym’s anonymous sessions, and no others', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const [anonymous, hers] = [await tablet.train(null), await tablet.train(ana)];
  const tryToDelete = (caller, { id }) => caller.send('DELETE', `/sessions/${id}`);

  for (const caller of [ana, await gym.newMember('instructor'), (await api.newGym()).admin]) {
    await assertRefused(tryToDelete(caller, anonymous), 404, 'not_found');
  }
  await assertRefused(tryToDelete(gym.admin, hers), 404, 'not_found');
  assert.equal((await tryToDelete(gym.admin, anonymous)).status, 204);
  await assertRefused(tryToDelete(gym.admin, anonymous), 404, 'not_found');

  assert.equal((await tablet.upload(anonymous)).status, 200);
  assert.deepEqual(idsOf(await gym.admin.get('/sessions')), [hers.id]);
  const { totals } = await gym.admin.get(`/gyms/${gym.id}/usage`);
  assert.deepEqual([totals.sessions, totals.anonymousSessions], [1, 0]);
});

test('uploads go on while a long history is erased, and then no table names its owner', async () => {
  const { context } = api;
  const { gym, ana, tablet } = await api.newStation();
  const store = createSessionStore(context);
  const upload = (userId) =>
    store({ tablet: { gymId: gym.id }, workout: userId && { userId } }, sessionOn(tablet.machine));
  await times(1_200, () => upload(ana.id));
  const unerased = context.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', ana.id)
    .where('startedAt', 'is not', null);

  const erasing = eraseSessionsOf(context, ana.id);
  const leftAfterEachUpload = [];
  while (leftAfterEachUpload.at(-1) !== 0) {
    await upload(null);
    leftAfterEachUpload.push((await unerased.execute()).length);
  }
  await erasing;
  assert.ok(leftAfterEachUpload.some((left) => left > 0 && left < 1_200));

  await ana.delete('/me');
  const { totals } = await gym.admin.get(`/gyms/${gym.id}/usage`);
  assert.deepEqual([totals.sessions, totals.members], [leftAfterEachUpload.length, 0]);
  for (const { name } of await context.db.introspection.getTables()) {
    const rows = await context.db.selectFrom(name).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(ana.id), name);
  }
});
