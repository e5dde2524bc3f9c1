import { createOnboarding } from '../../services/technician/createOnboarding.js';
import { ADMIN, createDisk, launch, launchEnrolled, refuse, scriptApi } from './support.js';

let api;
beforeEach(() => {
  jest.useFakeTimers();
  api = scriptApi();
});
afterEach(() => jest.useRealTimers());

async function atLockedPad() {
  const { technician } = await launchEnrolled();
  technician.askForPin();
  for (const pin of ['1111', '246', '24680']) await technician.unlock(pin);
  return technician;
}

test('a locked pad refuses even the right PIN, for five minutes', async () => {
  const technician = await atLockedPad();
  await jest.advanceTimersByTimeAsync(299_000);
  await technician.unlock('2468');
  expect(technician.getState().screen).toBe('Pin');

  await jest.advanceTimersByTimeAsync(1_000);
  await technician.unlock('2468');
  expect(technician.getState().screen).toBe('Admin');
});

test('a wrong admin password leaves the PIN and its lock as they were', async () => {
  const technician = await atLockedPad();
  api['POST /auth/login'] = refuse(401, 'invalid_credentials');
  await expect(technician.replacePin({ ...ADMIN, pin: '1357' })).rejects.toThrow(
    'Wrong email or password.',
  );
  expect(technician.lockout.getState().remainingMs).toBe(300_000);

  await jest.advanceTimersByTimeAsync(300_000);
  await technician.unlock('1357');
  expect(technician.getState().screen).toBe('Pin');
});

test('an onboarding that is left alone signs the admin out, and keeps no password', async () => {
  const onboarding = createOnboarding(await launch(createDisk()));
  await onboarding.signIn({ serverUrl: 'https://gym.test', gymCode: 'N', ...ADMIN });
  onboarding.next({ machineName: 'Leg press' });
  onboarding.timeOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.calls.at(-1)).toBe('POST /auth/logout');
  expect(onboarding.getState()).toMatchObject({
    step: 'gym',
    admin: null,
    answers: { machineName: 'Leg press' },
  });
  expect(JSON.stringify(onboarding.getState())).not.toContain(ADMIN.password);
});
