import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NAME_LENGTH } from '@gym-station/core/limits';
import { readTranslations } from '../server/src/translations.js';
import { openTablet } from './support/browser.js';
import { listClipped } from './support/clipping.js';
import { changeGym, choose, revokeTablets, setMachine, type } from './support/technician.js';
import { hurry, press, see, simulate } from './support/workout.js';

const longName = (start) => start.padEnd(NAME_LENGTH.max - 1, ' de Musculação Wide').concat('W');
const [GYM, MACHINE, FIRST, SECOND] = ['Academia', 'Máquina', 'Supino', 'Remada'].map(longName);

for (const [language, words] of Object.entries(readTranslations())) {
  const { admin, calibration, common, errors, onboarding, pin, technician } = words;

  async function onboard(page, { demo }, check) {
    await type(page, onboarding.gym.server, 'my gym');
    await press(page, common.next);
    await check('gym', technician.rule.password);
    await type(page, onboarding.gym.server, new URL(page.url()).host);
    await type(page, onboarding.gym.code, demo.gymCode);
    await type(page, technician.adminEmail, demo.admin.email);
    await type(page, technician.adminPassword, demo.admin.password);
    await press(page, common.next);

    await choose(page, 'Chest press / Row 01');
    await check('machine', onboarding.machine.orExisting);
    await type(page, onboarding.machine.newName, MACHINE);
    await press(page, common.next);
    await type(page, technician.function.name, FIRST);
    await choose(page, common.muscleGroup.chest);
    await press(page, onboarding.functions.add);
    await press(page, common.next);
    await check('second function', technician.rule.muscleGroup);
    await type(page, technician.function.name, SECOND);
    await choose(page, common.muscleGroup.shoulders);
    await choose(page, technician.function.otherWay);
    await press(page, common.next);

    for (const label of [pin.new, pin.repeat]) await type(page, label, demo.pin);
    await press(page, common.next);
    await choose(page, 'DFS-7A21');
    await simulate(page, 'setNetwork', false);
    await press(page, onboarding.finish);
    await check('sensor', errors.unreachable);
    await simulate(page, 'setNetwork', true);
    await press(page, onboarding.finish);
    await check('enrolled', onboarding.done.title);
  }

  async function calibrate(page, check) {
    const { submit, problem } = calibration;
    await press(page, onboarding.done.calibrateNow);
    await press(page, submit.tare);
    await type(page, calibration.knownWeight, '20');
    await setMachine(page, 'setWeightKg', 40);
    await press(page, submit.weight);
    await press(page, submit.start);
    await type(page, calibration.knownDistance, '40');
    await press(page, submit.distance);
    await check('distance', problem.no_movement);
    await setMachine(page, 'moveTo', 40);
    await press(page, submit.distance);
    await see(page, calibration.heading.check);
    await simulate(page, 'dropOut', 200);
    await check('check', calibration.startLost.check);
  }

  async function unlock(page, { demo }, check) {
    await page.clock.fastForward('05:00');
    await type(page, pin.label, '0000');
    await press(page, pin.unlock);
    await check('PIN', pin.wrong_other.replace('{{count}}', 2));
    await type(page, pin.label, demo.pin);
    await press(page, pin.unlock);
    await press(page, calibration.submit.check);
  }

  async function lookAfter(page, server, check) {
    const { functions } = admin;
    await simulate(page, 'setNetwork', false);
    await press(page, functions.edit.replace('{{name}}', SECOND));
    await choose(page, common.muscleGroup.core);
    await press(page, common.save);
    await check('new name or exercise', functions.sameOrNew);
    await press(page, functions.newName);
    await check('failed edit', errors.unreachable);
    await press(page, common.back);
    await press(page, functions.delete.replace('{{name}}', FIRST));
    await press(page, functions.confirmDelete);
    await check('failed delete', errors.unreachable);

    await revokeTablets(server);
    await simulate(page, 'setNetwork', true);
    await simulate(page, 'setPower', false);
    await hurry(page, 3_000);
    await check('revoked', admin.outOfService.title.revoked);
    await simulate(page, 'setBluetooth', 'denied');
    await press(page, admin.close);
    await check('Splash', technician.blocked.title.denied);
  }

  test(`the installer’s screens clip nothing in ${words.format.languageName}`, async (t) => {
    const { page, server } = await openTablet(t, { unboxed: true, locale: language });
    await changeGym(server, { name: GYM, language });
    const faults = [];

    async function check(screen, awaitedText) {
      await see(page, awaitedText);
      const clipped = await listClipped(page, { names: [GYM, MACHINE, FIRST, SECOND] });
      faults.push(...clipped.map((fault) => `${screen}, ${fault}`));
    }

    await onboard(page, server, check);
    await calibrate(page, check);
    await unlock(page, server, check);
    await lookAfter(page, server, check);
    assert.deepEqual(faults, []);
  });
}
