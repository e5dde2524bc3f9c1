import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { inTransaction } from '../src/database/transaction.js';
import { createSessionStore } from '../src/sessions/upload.js';
import { startApi } from './support/api.js';
import { assertRefused, idsOf, times } from './support/client.js';
import { POSTGRES_URL } from './support/database.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();

/** Each call gives what has changed since the one before, as `[id, deleted]`. */
function followerFor(reader, limit = 50) {
  let cursor = '';
  return async function catchUp() {
    const page = await reader.get(`/sessions/changes?limit=${limit}&cursor=${cursor}`);
    cursor = page.nextCursor;
    const changes = page.items.map(({ id, deleted }) => [id, deleted]);
    return page.hasMore ? [...changes, ...(await catchUp())] : changes;
  };
}

test('changes come once each, in the order of arrival and not of their dates', async () => {
  const { ana, tablet } = await api.newStation();
  const catchUp = followerFor(ana, 1);
  assert.deepEqual(await catchUp(), []);

  const recent = await tablet.train(ana, { startedAt: '2025-03-09T12:00:00Z' });
  assert.deepEqual(await catchUp(), [[recent.id, false]]);

  const late = await tablet.train(ana, { startedAt: '2025-01-01T12:00:00Z' });
  await ana.delete(`/sessions/${recent.id}`);
  assert.deepEqual(await catchUp(), [
    [late.id, false],
    [recent.id, true],
  ]);
  assert.deepEqual(await catchUp(), []);

  assert.deepEqual((await ana.get('/sessions/changes')).items, [
    { id: late.id, deleted: false, session: await ana.get(`/sessions/${late.id}`) },
    { id: recent.id, deleted: true },
  ]);
});

test('a gym’s copy hears that a deleted account’s sessions are gone', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const sessions = await times(3, () => tablet.train(ana));
  const catchUp = followerFor(gym.admin, 2);
  await catchUp();

  await ana.delete('/me');

  assert.deepEqual((await catchUp()).sort(), sessions.map(({ id }) => [id, true]).sort());
});

test('new access asks for a resync, and a change that changes nothing does not', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const earlier = await tablet.train(ana);
  const tomas = await gym.newMember('trainer');
  const changesSince = (cursor) => tomas.send('GET', `/sessions/changes?cursor=${cursor}`);
  const beforeGrant = await tomas.get('/sessions/changes');

  await ana.put(`/me/trainers/${tomas.id}`);
  await assertRefused(changesSince(beforeGrant.nextCursor), 410, 'resync');
  const afterGrant = await tomas.get('/sessions/changes');
  assert.deepEqual(idsOf(afterGrant), [earlier.id]);

  await gym.setMember(ana, { role: 'student' });
  await ana.put(`/me/trainers/${tomas.id}`);
  assert.equal((await changesSince(afterGrant.nextCursor)).status, 200);
});

test('a follower misses none of many simultaneous uploads', async () => {
  const { gym, tablet } = await api.newStation();
  const catchUp = followerFor(gym.admin, 7);
  const uploaded = [];
  const heard = [];

  const uploading = times(20, async () => {
    for (let n = 0; n < 15; n += 1) uploaded.push([(await tablet.train(null)).id, false]);
  });
  const follow = async () => {
    while (uploaded.length < 300) heard.push(...(await catchUp()));
  };
  await Promise.all([uploading, follow()]);
  heard.push(...(await catchUp()));

  assert.deepEqual(heard.sort(), uploaded.sort());
});

const skip = !POSTGRES_URL && 'SQLite commits one at a time';

test('a change that commits after a later one is not passed over', { skip }, async () => {
  const { gym, ana, tablet } = await api.newStation();
  const elsewhere = await api.newStation();
  await elsewhere.gym.setMember(ana, {});
  const first = sessionOn(tablet.machine);
  const catchUp = followerFor(ana);
  await catchUp();
  const waiters = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory'`;

  let second, reading, hasAnswered;
  await inTransaction(api.context, async (uncommitted) => {
    const caller = { tablet: { gymId: gym.id }, workout: { userId: ana.id } };
    await createSessionStore(uncommitted)(caller, first);
    second = await elsewhere.tablet.train(ana);
    reading = catchUp().finally(() => (hasAnswered = true));
    while (!hasAnswered && (await waiters.execute(api.context.db)).rows.length === 0)
      await sleep(5);
  });

  const heard = [...(await reading), ...(await catchUp())];
  assert.deepEqual(heard, [
    [first.id, false],
    [second.id, false],
  ]);
});
