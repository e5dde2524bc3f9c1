import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { runCommand } from '../server/test/support/command.js';
import { worldAt } from '../server/test/support/world.js';
import { openTablet } from './support/browser.js';
import { openOnPhone, readQr, seeHeading, submit } from './support/login.js';
import { startCommand } from './support/station.js';
import { onboard, setMachine, takeReadings, type } from './support/technician.js';
import { lift, press, see, startWorkout } from './support/workout.js';

const ADMIN = { email: 'owner@example.com', password: 'the owner’s secret' };
const SPREADSHEET =
  '\ufeffMembers in March\r\nMember ID;Name\r\n0041;Rui Costa\r\n0042;Inês Prado\r\n';

test('from an empty server and a spreadsheet to a new member’s first workout', async (t) => {
  // The demo only serves the app and its simulated machine here.
  const { page } = await openTablet(t, { unboxed: true });
  const server = await startCommand(['serve']);
  t.after(server.stop);

  function run(...args) {
    const env = { GYM_STATION_PASSWORD: ADMIN.password };
    const { status, stdout, stderr } = runCommand({ folder: server.dataDir }, args, env);
    assert.equal(status, 0, stderr);
    return stdout;
  }
  run('gym', 'create', '--name', 'Riverside', '--code', 'RIVER', '--admin-email', ADMIN.email);
  const file = join(server.dataDir, 'members.csv');
  await writeFile(file, SPREADSHEET);
  const codes = parse(run('members', 'import', file, '--gym', 'RIVER'), {
    columns: true,
    bom: true,
  });
  const { join_code: joinCode } = codes.find((row) => row.member_id === '0042');

  await type(page, 'Server address', server.origin);
  const machine = { machine: 'Leg press 1', exercise: { name: 'Leg press', muscleGroup: 'Legs' } };
  await onboard(page, { gymCode: 'RIVER', admin: ADMIN, pin: '2468' }, machine);
  await press(page, 'Calibrate now');
  await takeReadings(page);
  await setMachine(page, 'moveTo', 0);
  await press(page, 'Save');

  const phone = await openOnPhone(page.context().browser(), await readQr(page));
  await press(phone, 'New here? Use your join code');
  const typed = {
    'Join code': joinCode.toLowerCase(),
    'Choose a login ID': 'ines',
    'Choose a password': 'her own secret',
  };
  await submit(phone, typed, 'Join');
  await seeHeading(phone, 'You’re in, Inês Prado');

  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  await lift(page, { reps: 2 });
  await see(page, 'Saved to your history');

  const ines = await worldAt(server.origin).signIn('ines', 'her own secret');
  const { items } = await ines.get('/sessions');
  assert.deepEqual(
    items.map(({ userId, gymName, totalReps }) => ({ userId, gymName, totalReps })),
    [{ userId: ines.id, gymName: 'Riverside', totalReps: 2 }],
  );
});
