import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReaders } from '../src/database/threads.js';
import { createRoundRobin } from '../src/database/roundRobin.js';
import { startApi } from './support/api.js';
import { countStatuses, idsOf, times } from './support/client.js';
import { newGate, open, readUntilOpen, tryToWrite } from './support/slowReads.js';

const api = await startApi();
const { gym, ana, tablet } = await api.newStation();

test('one caller’s endless reads hold up no login, no upload and no other reader', async () => {
  const gate = newGate();
  let finished = 0;
  const stuck = times(12, () =>
    readUntilOpen(api.context, gym.admin.id, gate).then(() => (finished += 1)),
  );
  const waiting = times(40, () => gym.admin.send('GET', `/gyms/${gym.id}/usage`));

  const { id } = await tablet.train(ana);
  assert.deepEqual(idsOf(await ana.get('/sessions')), [id]);
  assert.equal(finished, 0);

  open(gate);
  await stuck;
  assert.deepEqual(countStatuses(await waiting), { 200: 40 });
});

test('callers take turns, however much each has asked for, and a failure ends only its own job', async () => {
  const inTurn = createRoundRobin(1);
  const served = [];
  const outcomes = await Promise.allSettled(
    [...'aaaabbc'].map((caller) =>
      inTurn(caller, async () => {
        if (served.push(caller) === 1) throw new Error('The first fails.');
      }),
    ),
  );
  assert.equal(served.join(''), 'abcabaa');
  assert.equal(outcomes.filter(({ status }) => status === 'rejected').length, 1);
});

test('a read past the time limit is answered with 503 while it still runs', async (t) => {
  const readers = createReaders(api.location, api.context.engine, 50);
  const gate = newGate();
  t.after(() => {
    open(gate);
    return readers.close();
  });
  const reading = readUntilOpen({ ...api.context, readers }, ana.id, gate);
  await assert.rejects(reading, { status: 503, code: 'unavailable' });
});

test('a long read cannot write', () =>
  assert.rejects(tryToWrite(api.context, ana.id), /read-?only/));
