import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { placeOf } from '../../tablet/services/sessions/entries.js';
import { startDemo } from '../support/station.js';
import { adminOf } from './gyms.js';
import { setUpRig } from './rig.js';
import { sampleSession } from './sampleSession.js';

const server = await startDemo();
after(server.stop);
const [north, ana] = await Promise.all([adminOf(server, 'NORTH'), server.signIn('ana')]);

// A two-rep workout writes: token, rep 1, rep 2, finished, synced, and the token's removal.
for (const [writes, totalReps, state] of [
  [2, 1, 'aborted'],
  [3, 2, 'aborted'],
  [4, 2, 'finished'],
  [5, 2, 'finished'],
]) {
  test(`killed after ${writes} writes, the next launch leaves one ${state} workout`, async (t) => {
    const rig = await setUpRig(t, north);
    const { tablet } = rig;
    await tablet.admit(ana.token);
    const identity = tablet.identify();
    tablet.power.killAfterWrites(writes);
    tablet.save(sampleSession(identity, { repCount: 1, state: 'active' }));
    tablet.save(sampleSession(identity, { repCount: 2, state: 'active' }));
    tablet.save(sampleSession(identity, { repCount: 2 }));
    await tablet.power.killed;

    await rig.restart();
    await rig.tablet.sessions.upload();

    const uploaded = (await rig.uploaded()).map((s) => [s.userId, s.totalReps, s.state]);
    assert.deepEqual(uploaded, [[ana.user.id, totalReps, state]]);
    assert.equal(rig.entryOf(identity).session.syncState, 'synced');
    assert.deepEqual(rig.tokenKeys(), []);
  });
}

test('a waiting workout’s token is in secure storage and nowhere else', async (t) => {
  const rig = await setUpRig(t, north);
  rig.network.faultFor = () => 'unreachable';
  await rig.train(ana);
  const { token } = rig.tablet.visit.getState().visitor;
  const holdsToken = (store) => [...store.values()].some((text) => text.includes(token));
  assert.deepEqual([holdsToken(rig.disk.secure), holdsToken(rig.disk.plain)], [true, false]);
});

test('a full disk is reported once, and the workout uploads from memory', async (t) => {
  const rig = await setUpRig(t, north);
  rig.disk.isFull = true;
  const session = await rig.train(ana);
  assert.deepEqual(await rig.owners(), { [session.id]: ana.user.id });
  assert.equal(rig.tablet.problems.length, 1);
  assert.match(rig.tablet.problems[0], /could not store/);
});

test('a workout that could be neither stored nor sent is stored once there is room', async (t) => {
  const rig = await setUpRig(t, north);
  const place = ({ id }) => placeOf(rig.tablet.sessions.getState(), id);
  rig.disk.isFull = true;
  rig.network.faultFor = () => 'unreachable';
  const session = await rig.train(ana);
  assert.equal(place(session), 'unstored');

  rig.disk.isFull = false;
  await rig.tablet.sessions.upload();
  assert.equal(place(session), 'waiting');

  rig.network.faultFor = () => 'none';
  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [session.id]: ana.user.id });
});

test('a damaged record, or one from a newer app, is kept and holds up no other', async (t) => {
  const rig = await setUpRig(t, north);
  rig.network.faultFor = () => 'unreachable';
  const session = await rig.train();
  rig.disk.plain.set('session.damaged', '{"format":1,"val');
  rig.disk.plain.set('session.newer', '{"format":2,"value":{}}');

  rig.network.faultFor = () => 'none';
  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [session.id]: null });
  assert.equal(rig.tablet.sessions.getState().unreadableCount, 2);
  assert.ok(rig.disk.plain.has('session.damaged') && rig.disk.plain.has('session.newer'));
});

test('the tablet keeps its newest 500 synced workouts, and every one that waits', async (t) => {
  const rig = await setUpRig(t, north);
  const sessions = [];
  rig.network.faultFor = () => 'unreachable';
  const oldest = await rig.train();
  rig.network.faultFor = ({ id }) => (id === oldest.id ? 'serverError' : 'none');
  while (sessions.length < 503) sessions.push(await rig.train());

  const storedIds = [...rig.disk.plain.keys()].filter((key) => key.startsWith('session.'));
  const expected = [oldest, ...sessions.slice(3)].map(({ id }) => `session.${id}`);
  assert.deepEqual(storedIds, expected);
  assert.equal((await rig.uploaded()).length, 503);
});
