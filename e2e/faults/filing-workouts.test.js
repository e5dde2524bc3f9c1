import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { worldAt } from '../../server/test/support/world.js';
import { startDemo } from '../support/station.js';
import { adminOf, revoke, through } from './gyms.js';
import { startNetwork } from './network.js';
import { setUpRig } from './rig.js';
import { sampleSession } from './sampleSession.js';

const server = await startDemo();
after(server.stop);
const [north, harbour, admin, ana, carla, diego] = await Promise.all([
  adminOf(server, 'NORTH'),
  adminOf(server, 'HARBOUR'),
  ...['admin', 'ana', 'carla', 'diego'].map(server.signIn),
]);

async function rigWithWaitingWorkout(t) {
  const rig = await setUpRig(t, north);
  rig.network.faultFor = () => 'unreachable';
  const waiting = await rig.train(ana);
  return { rig, waiting, mend: () => (rig.network.faultFor = () => 'none') };
}

function spoilToken(rig, { id }) {
  const stored = JSON.parse(rig.disk.secure.get(`session.${id}`));
  stored.value.workoutToken = 'no-longer-valid';
  rig.disk.secure.set(`session.${id}`, JSON.stringify(stored));
}

test('a tablet that was reset uploads its waiting workout, and only then retires', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  const { tabletId, tabletToken } = rig.tablet.station.connection();
  await rig.tablet.station.reset();
  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.enrolledIds(), [tabletId]);

  mend();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id });
  assert.deepEqual(await rig.enrolledIds(), []);
  assert.ok(![...rig.disk.secure.values()].join().includes(tabletToken));
});

test('a gateway’s refusal sets nothing aside and ends no visit', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  for (const fault of ['gatewayBlock', 'gatewayLogin']) {
    rig.network.faultFor = () => fault;
    await rig.tablet.sessions.upload();
    assert.equal(rig.entryOf(waiting).refusal, null);
  }
  assert.equal(rig.tablet.visit.getState().visitor.user.id, ana.user.id);
  mend();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id });
});

for (const [older, fault, hidesVersion] of [
  ['an older server', 'olderServer', false],
  ['a server that gives no version', 'unversionedServer', true],
]) {
  test(`what ${older} refused goes again once another version answers`, async (t) => {
    const rig = await setUpRig(t, north);
    let tries = 0;
    rig.network.hidesVersion = hidesVersion;
    rig.network.faultFor = () => (++tries === 1 ? fault : 'none');
    const refused = await rig.train(ana);
    await rig.restart();
    await rig.tablet.sessions.upload();
    assert.deepEqual([tries, rig.entryOf(refused).refusal.code], [1, 'invalid_request']);

    const synced = new Promise((resolve) =>
      rig.tablet.sessions.subscribe(() => rig.tablet.sessions.queueLength() === 0 && resolve()),
    );
    rig.network.hidesVersion = false;
    await rig.tablet.station.refresh();
    await synced;
    assert.deepEqual(await rig.owners(), { [refused.id]: ana.user.id });
  });
}

test('a membership that ends in mid-set, in any way, still gets its workout', async (t) => {
  const rig = await setUpRig(t, north);
  const members = `/gyms/${north.gym.id}/members`;
  const endings = [
    ({ user }) => admin.api('PUT', `${members}/${user.id}`, { active: false }),
    ({ user }) => admin.api('PUT', `${members}/${user.id}`, { endsOn: '2021-01-01' }),
    ({ user }) => admin.api('DELETE', `${members}/${user.id}`),
    (member) => member.api('DELETE', `/me/gyms/${north.gym.id}`),
  ];
  for (const end of endings) {
    await admin.api('PUT', `${members}/${carla.user.id}`, { active: true, endsOn: null });
    await rig.tablet.admit(carla.token);
    const lifting = rig.tablet.identify();
    await rig.tablet.save(sampleSession(lifting, { repCount: 1, state: 'active' }));
    await end(carla);
    await rig.tablet.save(sampleSession(lifting, { repCount: 3 }));
    await rig.tablet.sessions.upload();

    const { userId, totalReps } = await carla.api('GET', `/sessions/${lifting.id}`);
    assert.deepEqual([userId, totalReps, rig.statusOf(lifting)], [carla.user.id, 3, 'history']);
    await assert.rejects(rig.tablet.admit(carla.token), { code: 'not_registered' });
  }
});

test('a workout that waited while its owner deleted her account leaves her id nowhere', async (t) => {
  const rig = await setUpRig(t, north);
  const leaver = await worldAt(server.origin).newPerson();
  await admin.api('PUT', `/gyms/${north.gym.id}/members/${leaver.id}`, { active: true });
  await rig.train(leaver);
  rig.network.faultFor = () => 'unreachable';
  await rig.train(leaver);
  const { plain, files, secure } = rig.disk;
  const isOnTablet = () => [...plain, ...files, ...secure].join().includes(leaver.id);
  assert.equal(isOnTablet(), true);

  await leaver.delete('/me');
  rig.network.faultFor = () => 'none';
  await rig.tablet.sessions.upload();
  assert.deepEqual([isOnTablet(), await rig.owners()], [false, {}]);
});

test('"Not me" gives the stranger nothing of the member’s, and her none of his reps', async (t) => {
  const rig = await setUpRig(t, north);
  const { tablet } = rig;
  await tablet.admit(ana.token);
  const hers = tablet.identify();
  tablet.save(sampleSession(hers, { state: 'active' }));

  tablet.sessions.discard(hers.id);
  tablet.visit.continueAnonymously();
  const his = tablet.identify();
  await tablet.save(sampleSession(his));
  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [his.id]: null });
  assert.deepEqual([rig.tokenKeys(), rig.disk.files.size], [[], 0]);
});

test('last time is the member’s latest workout here, sent or not, whatever the clock', async (t) => {
  const rig = await setUpRig(t, north);
  const { tablet } = rig;
  async function lastReps(person) {
    await tablet.admit(person.token);
    return tablet.visit.getState().visitor.lastSessions.map(({ totalReps }) => totalReps);
  }
  async function train(repCount, daysAhead) {
    await tablet.admit(ana.token);
    const startedAt = new Date(Date.now() + daysAhead * 86_400_000).toISOString();
    await tablet.save(sampleSession({ ...tablet.identify(), startedAt }, { repCount }));
    await tablet.sessions.upload();
  }
  rig.network.faultFor = ({ totalReps }) => (totalReps === 7 ? 'unreachable' : 'none');

  await train(2, 3);
  assert.deepEqual(await lastReps(ana), [2]);
  await train(7, -3);
  assert.deepEqual([await lastReps(diego), await lastReps(ana)], [[], [7]]);
  assert.equal(tablet.visit.getState().visitor.records[0].heaviest.reps, 7);
  await train(4, 0);
  assert.deepEqual(await lastReps(ana), [4]);
});

test('a workout that waits from another machine is not last time on this one', async (t) => {
  const rig = await setUpRig(t, north);
  rig.network.faultFor = () => 'unreachable';
  // A gym's own app may give the functions of two machines the same id.
  for (const name of ['Leg press 7', 'Leg curl 8']) {
    const functions = [{ id: 'first', name, muscleGroup: 'legs' }];
    const machine = await admin.api('POST', '/machines', { gymId: north.gym.id, name, functions });
    await rig.tablet.enrol(through(rig.network.url, north), machine);
    await rig.train(ana);
    assert.deepEqual(rig.tablet.visit.getState().visitor.lastSessions, []);
  }
});

test('it goes to its own gym after the tablet moved to another', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  await rig.tablet.enrol(through(rig.network.url, harbour));
  mend();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id });
});

test('after a move to another server, neither server sees the other’s tokens', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  const tokensNow = () => [
    rig.tablet.station.connection().tabletToken,
    rig.tablet.visit.getState().visitor.token,
  ];
  const sawAny = ({ headersSeen }, tokens) =>
    tokens.some((token) => JSON.stringify(headersSeen).includes(token));
  const oldTokens = tokensNow();

  // Another address that claims the very same gym, which is the hardest case to tell apart.
  const elsewhere = await startNetwork(server.origin);
  t.after(elsewhere.close);
  await rig.tablet.enrol(through(elsewhere.url, north));
  const later = await rig.train(diego);
  assert.equal(rig.entryOf(later).session.syncState, 'synced', 'a silent server blocks no other');
  mend();
  await rig.tablet.sessions.upload();

  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id });
  assert.deepEqual([sawAny(rig.network, oldTokens), sawAny(elsewhere, oldTokens)], [true, false]);
  assert.deepEqual(
    [sawAny(rig.network, tokensNow()), sawAny(elsewhere, tokensNow())],
    [false, true],
  );
});

test('a revoked tablet keeps its queue, and sends it once enrolled again', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  await revoke(north, rig.tablet.station.connection().tabletId);
  mend();
  await rig.tablet.sessions.upload();
  assert.equal(rig.tablet.station.getState().revoked, true);
  const anonymous = await rig.train();
  assert.deepEqual(await rig.owners(), {});
  assert.deepEqual([waiting, anonymous].map(rig.statusOf), ['refused', 'refused']);

  await rig.tablet.station.enrolAgain(through(rig.network.url, north));
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id, [anonymous.id]: null });
});

test('an old enrolment’s revocation is not taken for the present one’s', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  const { tabletId } = rig.tablet.station.connection();
  await rig.tablet.enrol(through(rig.network.url, harbour));
  await revoke(north, tabletId);
  mend();
  await rig.tablet.sessions.upload();
  assert.equal(rig.entryOf(waiting).refusal.code, 'tablet_revoked');
  assert.equal(rig.tablet.station.getState().revoked, false);
});

test('a workout whose token is gone is set aside, never made anonymous', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  rig.disk.secure.delete(`session.${waiting.id}`);
  mend();
  await rig.tablet.sessions.retryAll();
  assert.equal(rig.entryOf(waiting).refusal.code, 'credentials_missing');
  assert.deepEqual(await rig.owners(), {});
});

test('a 401 for an earlier workout sets it aside and leaves the lifter alone', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  spoilToken(rig, waiting);
  await rig.tablet.admit(diego.token);
  const lifting = rig.tablet.identify();
  await rig.tablet.save(sampleSession(lifting, { repCount: 1, state: 'active' }));
  mend();
  await rig.tablet.sessions.upload();
  assert.equal(rig.tablet.visit.getState().visitor.user.id, diego.user.id);

  await rig.tablet.save(sampleSession(lifting));
  await rig.restart();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [lifting.id]: diego.user.id });
  assert.equal(rig.entryOf(waiting).refusal.code, 'invalid_token');
});

test('a 401 for a person’s own workout returns them to Login and says why', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  spoilToken(rig, waiting);
  mend();
  await rig.tablet.sessions.upload();
  assert.equal(rig.tablet.visit.getState().visitor, null);
  assert.match([...rig.tablet.messagesShown].join(), /did not accept/);
});
