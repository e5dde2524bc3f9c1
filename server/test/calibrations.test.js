import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused, times } from './support/client.js';
import { report, SCALE } from './support/machines.js';

const api = await startApi();
const gym = await api.newGym();
const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 86_400_000;

/** A machine whose calibrations are told apart by their `tareRaw`. Each act takes a minute. */
async function newMachine() {
  const machine = await gym.newMachine();
  const path = `/calibrations/${machine.id}`;

  async function enrol(clockErrorMs = 0) {
    api.skipTime(MINUTE_MS);
    const tablet = await gym.newTablet(machine);
    const clock = () => new Date(api.context.now() + clockErrorMs).toISOString();
    return {
      ...tablet,
      setClockError: (ms) => (clockErrorMs = ms),
      make(tareRaw) {
        api.skipTime(MINUTE_MS);
        return { ...SCALE, tareRaw, updatedAt: clock(), byTabletId: tablet.id };
      },
      handIn: (calibration) => tablet.put(path, { ...calibration, sentAt: clock() }),
    };
  }

  function correct(tareRaw) {
    api.skipTime(MINUTE_MS);
    return gym.admin.put(path, { ...SCALE, tareRaw });
  }

  /** The current one first. */
  async function assertOrder(expected) {
    const { calibration } = await gym.admin.get(`/machines/${machine.id}`);
    const { items } = await gym.admin.get(path);
    assert.deepEqual(
      items.map(({ tareRaw }) => tareRaw),
      expected,
    );
    assert.deepEqual(calibration, items[0]);
  }

  return { id: machine.id, path, enrol, correct, assertOrder };
}

for (const clockErrorMs of [0, 3 * MINUTE_MS, 70 * YEAR_MS, -50 * YEAR_MS]) {
  test(`one that waited offline stays behind a later one, with a clock ${clockErrorMs} ms out`, async () => {
    const machine = await newMachine();
    const first = await machine.enrol(clockErrorMs);
    const waiting = first.make(1);
    const second = await machine.enrol(-clockErrorMs);
    await second.handIn(second.make(2));
    await first.handIn(waiting);
    await machine.assertOrder([2, 1]);

    const alsoWaiting = second.make(3);
    await machine.correct(4);
    await second.handIn(alsoWaiting);
    await machine.assertOrder([4, 3, 2, 1]);
  });

  test(`so does a replaced tablet’s, sent as 1.1.0 sends it, ${clockErrorMs} ms out`, async () => {
    const machine = await newMachine();
    const rest = { machineId: machine.id, direction: 1, sensorName: 'DFS-7A21' };
    const first = await machine.enrol(clockErrorMs);
    const waiting = first.make(1);
    const second = await machine.enrol();
    await second.put(machine.path, { ...second.make(2), ...rest });
    await first.put(machine.path, { ...waiting, ...rest });
    await machine.assertOrder([2, 1]);
  });
}

test('when both tablets were offline, the newer wins although it arrives second', async () => {
  const machine = await newMachine();
  const first = await machine.enrol();
  const older = first.make(1);
  first.setClockError(-YEAR_MS);
  const second = await machine.enrol();
  const newer = second.make(2);
  api.skipTime(MINUTE_MS);

  await first.handIn(older);
  await machine.assertOrder([1]);
  await second.handIn(newer);
  await machine.assertOrder([2, 1]);
});

test('enrolling the old tablet again does not make its old calibration new', async () => {
  const machine = await newMachine();
  const waiting = (await machine.enrol()).make(1);
  const second = await machine.enrol();
  await second.handIn(second.make(2));
  await (await machine.enrol(-YEAR_MS)).handIn(waiting);
  await machine.assertOrder([2, 1]);
});

test('one made to replace the current one does, also if the clock was set meanwhile', async () => {
  const machine = await newMachine();
  const tablet = await machine.enrol(-1.5 * MINUTE_MS);
  const { updatedAt: replaces } = await machine.correct(1);
  const made = tablet.make(2);
  tablet.setClockError(0);
  await tablet.handIn({ ...made, replaces });
  await machine.assertOrder([2, 1]);
});

test('one that is sent again, at once or after a later one, is stored once', async () => {
  const machine = await newMachine();
  const tablet = await machine.enrol();
  const made = { ...tablet.make(1), byTabletId: 'someone else' };
  const [stored] = await times(4, () => tablet.handIn(made));
  await machine.correct(2);

  assert.deepEqual(await tablet.handIn(made), stored);
  assert.equal(stored.byTabletId, tablet.id);
  await machine.assertOrder([2, 1]);
});

test('a corrected scale keeps the direction, is for the paired sensor, and is dated later', async () => {
  const machine = await newMachine();
  assert.equal((await machine.correct(1)).sensorName, null);
  const tablet = await machine.enrol(YEAR_MS);
  const made = await tablet.handIn({ ...tablet.make(2), direction: -1, sensorName: 'DFS-7A21' });

  const { direction, sensorName, updatedAt } = await machine.correct(3);
  assert.deepEqual([direction, sensorName], [-1, 'DFS-7A21']);
  assert.ok(updatedAt > made.updatedAt);

  await report(tablet, { sensorName: 'DFS-3C09' });
  assert.equal((await machine.correct(4)).sensorName, 'DFS-3C09');
});

test('a calibration outside its limits is refused by name', async () => {
  const { path } = await newMachine();
  const wrong = {
    kgPerRaw: [0, -1],
    cmPerCount: [0.0009, 1.01],
    tareRaw: [0.5, 1e20],
    direction: [0],
  };

  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const answer = gym.admin.send('PUT', path, { ...SCALE, [field]: value });
      await assertRefused(answer, 400, 'invalid_request', field);
    }
  }
});
