import { createLockout } from '../../services/lockout.js';
import { recordsOn } from './support.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch(disk) {
  jest.clearAllTimers();
  const lockout = createLockout({
    records: recordsOn(disk),
    key: 'k',
    failures: 3,
    lockMs: 60_000,
  });
  await lockout.load();
  return lockout;
}

async function fail(lockout, times) {
  for (let tried = 0; tried < times; tried += 1) await lockout.recordFailure();
}

test('the last failure locks for the whole time, and then every try is back', async () => {
  const lockout = await launch(new Map());
  await fail(lockout, 2);
  expect(lockout.getState()).toEqual({ remainingMs: 0, triesLeft: 1 });
  await fail(lockout, 1);
  expect(lockout.getState()).toEqual({ remainingMs: 60_000, triesLeft: 0 });

  await jest.advanceTimersByTimeAsync(59_999);
  expect(lockout.getState().remainingMs).toBe(1_000);
  await jest.advanceTimersByTimeAsync(1);
  expect(lockout.getState()).toEqual({ remainingMs: 0, triesLeft: 3 });
});

test('a success forgives earlier failures, and a restart does not', async () => {
  const disk = new Map();
  await fail(await launch(disk), 2);
  const restarted = await launch(disk);
  expect(restarted.getState().triesLeft).toBe(1);

  await restarted.recordSuccess();
  expect((await launch(disk)).getState().triesLeft).toBe(3);
});

test('neither a new date nor a restart shortens the lock', async () => {
  const disk = new Map();
  const lockout = await launch(disk);
  await fail(lockout, 3);
  jest.setSystemTime(Date.now() + 86_400_000);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(lockout.getState().remainingMs).toBe(40_000);

  const restarted = await launch(disk);
  expect(restarted.getState().remainingMs).toBe(40_000);
  await jest.advanceTimersByTimeAsync(40_000);
  expect(restarted.getState().remainingMs).toBe(0);
});

test('a full disk does not lift the lock', async () => {
  const disk = new Map();
  const lockout = await launch(disk);
  disk.set = () => Promise.reject(new Error('disk is full'));
  await fail(lockout, 3);
  expect(lockout.getState().remainingMs).toBe(60_000);
});
