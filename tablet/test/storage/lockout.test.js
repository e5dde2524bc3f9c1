import { createLockout } from '../../services/lockout.js';
import { recordsOn, releasedDisk } from './support.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch(disk, key = 'k') {
  jest.clearAllTimers();
  const lockout = createLockout({
    records: recordsOn(disk),
    key,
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

test('failures are forgotten as long after the last as a lock lasts, restarts included', async () => {
  const disk = new Map();
  const lockout = await launch(disk);
  await fail(lockout, 1);
  await jest.advanceTimersByTimeAsync(50_000);
  await fail(lockout, 1);
  await jest.advanceTimersByTimeAsync(50_000);

  const restarted = await launch(disk);
  expect(restarted.getState()).toEqual({ remainingMs: 0, triesLeft: 1 });
  await jest.advanceTimersByTimeAsync(10_000);
  await fail(restarted, 1);
  expect(restarted.getState()).toEqual({ remainingMs: 0, triesLeft: 2 });
});

test('a second lock lasts as long as the first, and a failure during it adds nothing', async () => {
  const lockout = await launch(new Map());
  await fail(lockout, 3);
  await jest.advanceTimersByTimeAsync(60_000);
  await fail(lockout, 3);
  await jest.advanceTimersByTimeAsync(45_000);
  await fail(lockout, 1);
  expect(lockout.getState().remainingMs).toBe(15_000);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(lockout.getState()).toEqual({ remainingMs: 0, triesLeft: 3 });
});

test('a lock that 1.1.0 stored still holds, and its ageless failures are forgotten', async () => {
  expect((await launch(releasedDisk(), 'lockout.pin')).getState().remainingMs).toBe(300_000);
  expect((await launch(releasedDisk(), 'login.lockout')).getState().triesLeft).toBe(3);
});
