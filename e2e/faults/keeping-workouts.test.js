import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startDemo } from '../support/station.js';
import { adminOf } from './gyms.js';
import { installReleasedDisk } from './releasedDisk.js';
import { setUpRig } from './rig.js';
import { sampleSession } from './sampleSession.js';

const server = await startDemo();
after(server.stop);
const [north, ana, diego] = await Promise.all([
  adminOf(server, 'NORTH'),
  server.signIn('ana'),
  server.signIn('diego'),
]);

// A two-rep workout writes its tokens, then two copies each of rep 1, rep 2 and the end. Its sync
// writes the first copy, and removes the second and the tokens.
for (const [writes, totalReps, state, isStorageLost] of [
  [2, 1, 'aborted'],
  [4, 1, 'aborted', true],
  [4, 2, 'aborted'],
  [6, 2, 'aborted', true],
  [6, 2, 'finished'],
  [7, 2, 'finished', true],
  [8, 2, 'finished', true],
  [8, 2, 'finished'],
  [9, 2, 'finished'],
]) {
  const loss = isStorageLost ? ' with all of AsyncStorage lost' : '';
  test(`killed after ${writes} writes${loss}, it leaves one ${state} workout`, async (t) => {
    const rig = await setUpRig(t, north);
    const { tablet } = rig;
    await tablet.admit(ana.token);
    await tablet.sessions.upload();
    const identity = tablet.identify();
    tablet.power.killAfterWrites(writes);
    tablet.save(sampleSession(identity, { repCount: 1, state: 'active' }));
    tablet.save(sampleSession(identity, { repCount: 2, state: 'active' }));
    tablet.save(sampleSession(identity, { repCount: 2 }));
    await tablet.power.killed;
    if (isStorageLost) rig.disk.plain.clear();

    await rig.restart();
    await rig.tablet.sessions.upload();

    const uploaded = (await rig.uploaded()).map((s) => [s.userId, s.totalReps, s.state]);
    assert.deepEqual(uploaded, [[ana.user.id, totalReps, state]]);
    assert.equal(rig.entryOf(identity).session.syncState, 'synced');
    assert.deepEqual([rig.tokenKeys(), rig.disk.files.size], [[], 0]);
    assert.ok(![...rig.disk.plain.values()].join().includes(ana.user.id));
  });
}

test('1.1.0’s waiting and interrupted workouts upload, and its copies forget whose', async (t) => {
  const rig = await setUpRig(t, north);
  const [synced, waiting, interrupted] = await installReleasedDisk(rig, [ana, ana, diego]);
  await rig.restart();
  await rig.tablet.sessions.upload();

  assert.deepEqual(await rig.owners(), {
    [waiting.id]: ana.user.id,
    [interrupted.id]: diego.user.id,
  });
  const figures = (await rig.uploaded()).map(({ endReason, sets }) => [endReason, sets]);
  assert.deepEqual(Object.fromEntries(figures), {
    completed: waiting.sets,
    interrupted: interrupted.sets,
  });
  assert.deepEqual(rig.entryOf(synced).session.sets, synced.sets);
  assert.doesNotMatch([...rig.disk.plain.values()].join(), /userId/);
});

test('a held workout is stored and not sent, until its answer or a restart', async (t) => {
  const rig = await setUpRig(t, north);
  const { tablet } = rig;
  const sent = async () => {
    await rig.tablet.sessions.upload();
    return (await rig.uploaded()).map(({ totalReps }) => totalReps).sort();
  };
  await tablet.admit();
  const [answered, abandoned] = [tablet.identify(), tablet.identify()];
  await tablet.save(sampleSession(answered, { repCount: 1 }), { isHeld: true });
  await tablet.save(sampleSession(abandoned, { repCount: 2 }), { isHeld: true });
  assert.deepEqual(await sent(), []);
  assert.equal(rig.statusOf(answered), 'held');

  await tablet.save(sampleSession(answered, { repCount: 5 }));
  await tablet.save(sampleSession(answered, { repCount: 9 }));
  await tablet.sessions.discard(answered.id);
  assert.deepEqual(await sent(), [5]);
  await rig.restart();
  assert.deepEqual(await sent(), [2, 5]);
  assert.equal(rig.tablet.sessions.queueLength(), 0);
});

test('a waiting workout’s token is in secure storage and nowhere else', async (t) => {
  const rig = await setUpRig(t, north);
  rig.network.faultFor = () => 'unreachable';
  await rig.train(ana);
  const { token } = rig.tablet.visit.getState().visitor;
  const holdsToken = (store) => [...store.values()].some((text) => text.includes(token));
  const { secure, plain, files } = rig.disk;
  assert.deepEqual([secure, plain, files].map(holdsToken), [true, false, false]);
});

test('a full disk is told while lifting, and no longer once the workout is saved', async (t) => {
  const rig = await setUpRig(t, north);
  const { tablet } = rig;
  await tablet.admit(ana.token);
  const identity = tablet.identify();
  rig.disk.isFull = true;
  await tablet.save(sampleSession(identity, { state: 'active' }));
  assert.match([...tablet.messagesShown].join(), /could not store/);

  await tablet.save(sampleSession(identity));
  await tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [identity.id]: ana.user.id });
  assert.equal(tablet.messagesShown.size, 0);
});

test('when only AsyncStorage is full, the second copy carries the later reps', async (t) => {
  const rig = await setUpRig(t, north);
  await rig.tablet.admit();
  const identity = rig.tablet.identify();
  await rig.tablet.save(sampleSession(identity, { repCount: 1, state: 'active' }));
  const full = t.mock.method(rig.disk.plain, 'set', () => assert.fail('database is full'));
  await rig.tablet.save(sampleSession(identity, { repCount: 2, state: 'active' }));
  full.mock.restore();

  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.equal((await rig.uploaded())[0].totalReps, 2);
});

test('a workout that could be neither stored nor sent is stored once there is room', async (t) => {
  const rig = await setUpRig(t, north);
  rig.disk.isFull = true;
  rig.network.faultFor = () => 'unreachable';
  const session = await rig.train(ana);
  assert.equal(rig.statusOf(session), 'unstored');

  rig.disk.isFull = false;
  await rig.tablet.sessions.upload();
  assert.equal(rig.statusOf(session), 'waiting');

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
  rig.disk.plain.set('session.newer', '{"format":99,"value":{}}');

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
