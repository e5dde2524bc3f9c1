import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startDemo } from '../support/station.js';
import { adminOf, revoke, through } from './gyms.js';
import { startNetwork } from './network.js';
import { setUpRig } from './rig.js';
import { sampleSession } from './sampleSession.js';

const server = await startDemo();
after(server.stop);
const [north, harbour, ana, diego] = await Promise.all([
  adminOf(server, 'NORTH'),
  adminOf(server, 'HARBOUR'),
  server.signIn('ana'),
  server.signIn('diego'),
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

test('a waiting workout uploads from a tablet that was reset', async (t) => {
  const { rig, waiting, mend } = await rigWithWaitingWorkout(t);
  await rig.tablet.station.reset();
  await rig.restart();
  mend();
  await rig.tablet.sessions.upload();
  assert.deepEqual(await rig.owners(), { [waiting.id]: ana.user.id });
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
  assert.match(rig.tablet.problems[0], /did not accept/);
});
