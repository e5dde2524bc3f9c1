import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NAME_LENGTH } from '@gym-station/core/limits';
import { readTranslations } from '../server/src/translations.js';
import { openTablet } from './support/browser.js';
import { listClipped } from './support/clipping.js';
import {
  changeGym,
  choose,
  listMachines,
  read,
  revokeTablets,
  setMachine,
  type,
} from './support/technician.js';
import { hurry, press, see, simulate } from './support/workout.js';

const longName = (start) => start.padEnd(NAME_LENGTH.max - 1, ' de Musculação Wide').concat('W');
const [GYM, MACHINE, FIRST, SECOND] = ['Academia', 'Máquina', 'Supino', 'Remada'].map(longName);

const filledIn = (sentence, value) => sentence.replace(/{{\w+}}/, value);

for (const [language, words] of Object.entries(readTranslations())) {
  const { admin, calibration, common, errors, onboarding, pin, splash, technician } = words;

  async function submitAsAdmin(page, { demo }, label) {
    await type(page, technician.adminEmail, demo.admin.email);
    await type(page, technician.adminPassword, demo.admin.password);
    await press(page, label);
  }

  async function onboard(page, server, check) {
    await type(page, onboarding.gym.server, 'my gym');
    await press(page, common.next);
    await check('gym', technician.rule.password);
    await type(page, onboarding.gym.server, server.origin);
    await type(page, onboarding.gym.code, server.demo.gymCode);
    await submitAsAdmin(page, server, common.next);

    await choose(page, 'Chest press / Row 01');
    await check('machine', onboarding.machine.hasNoTablet);
    await type(page, onboarding.machine.newName, MACHINE);
    await press(page, common.next);
    await type(page, technician.function.name, FIRST);
    await press(page, common.next);
    await check('first function', technician.rule.muscleGroup);
    await choose(page, common.muscleGroup.chest);
    await press(page, onboarding.functions.add);
    await press(page, common.next);
    await check('second function', technician.rule.muscleGroup);
    await type(page, technician.function.name, SECOND);
    await choose(page, common.muscleGroup.shoulders);
    await choose(page, technician.function.otherWay);
    await press(page, common.next);

    await type(page, pin.repeat, '1');
    await press(page, common.next);
    await check('choosing a PIN', pin.repeatDiffers);
    for (const label of [pin.new, pin.repeat]) await type(page, label, server.demo.pin);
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
    const { heading, problem, submit } = calibration;
    await press(page, onboarding.done.calibrateNow);
    await setMachine(page, 'setWeightKg', 1_000);
    await read(page, submit.tare);
    await check('tare', problem.overload);
    await setMachine(page, 'setWeightKg', 20);
    await read(page, submit.tare);

    await type(page, calibration.knownWeight, '20');
    await setMachine(page, 'setWeightKg', 0);
    await read(page, submit.weight);
    await check('known weight', problem.load_fell);
    await setMachine(page, 'setWeightKg', 40);
    await read(page, submit.weight);

    await read(page, submit.start);
    await type(page, calibration.knownDistance, '40');
    await read(page, submit.distance);
    await check('distance', problem.no_movement);
    await setMachine(page, 'moveTo', 40);
    await read(page, submit.distance);
    await see(page, heading.check);
    await simulate(page, 'dropOut', 200);
    await check('check', calibration.startLost.check);
    await press(page, common.cancel);
    await check('leaving', calibration.leave.ask);
    await press(page.getByRole('dialog'), common.cancel);
  }

  async function unlock(page, server, check) {
    async function enterWrongPin() {
      await type(page, pin.label, '0000');
      await press(page, pin.unlock);
    }

    await page.clock.fastForward('05:00');
    await enterWrongPin();
    await check('PIN', filledIn(pin.wrong_other, 2));
    await enterWrongPin();
    await see(page, filledIn(pin.wrong_one, 1));
    await enterWrongPin();
    await check('locked', pin.lockedDetail);
    await press(page, pin.forgotten);
    await press(page, pin.replace.submit);
    await check('forgotten PIN', pin.repeatMissing);
    for (const label of [pin.new, pin.repeat]) await type(page, label, server.demo.pin);
    await submitAsAdmin(page, server, pin.replace.submit);
    await press(page, calibration.submit.check);
  }

  async function editOffline(page, check) {
    const { functions, pair } = admin;
    await simulate(page, 'setNetwork', false);
    await press(page, filledIn(functions.edit, SECOND));
    await choose(page, common.muscleGroup.core);
    await press(page, common.save);
    await check('new name or exercise', functions.sameOrNew);
    await press(page, functions.newName);
    await check('failed edit', errors.unreachable);

    for (const label of [common.back, admin.rename.open, common.save]) await press(page, label);
    await check('failed rename', errors.unreachable);
    for (const label of [common.back, pair.open]) await press(page, label);
    await choose(page, 'DFS-3C09');
    await press(page, pair.submit);
    await check('another sensor', pair.confirm);

    for (const label of [common.cancel, common.back]) await press(page, label);
    await press(page, filledIn(functions.delete, FIRST));
    await check('deleting', functions.askDeleteDetail);
    await press(page, functions.confirmDelete);
    await check('failed delete', errors.unreachable);
  }

  async function leaveService(page, server, check) {
    const { title } = admin.outOfService;
    await revokeTablets(server);
    await simulate(page, 'setNetwork', true);
    await simulate(page, 'setPower', false);
    await hurry(page, 3_000);
    await check('revoked', title.revoked);
    await press(page, admin.reset.open);
    await check('resetting', admin.reset.ask);
    for (const label of [common.cancel, admin.enrol.open, admin.enrol.submit]) {
      await press(page, label);
    }
    await check('enrolling again', technician.rule.password);
    await submitAsAdmin(page, server, admin.enrol.submit);

    await press(page, admin.close);
    await check('sensor lost', filledIn(splash.sensorLost, 'DFS-7A21'));
    await simulate(page, 'setBluetooth', 'denied');
    await check('no Bluetooth', technician.blocked.title.denied);

    const { id: machineId } = (await listMachines(server)).find(({ name }) => name === MACHINE);
    await (await server.signIn('admin')).api('POST', '/tablets', { machineId, replace: true });
    await page.clock.fastForward('00:30');
    await check('out of service', technician.problem.tablet_replaced);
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
    await editOffline(page, check);
    await leaveService(page, server, check);
    assert.deepEqual(faults, []);
  });
}
