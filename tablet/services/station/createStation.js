import { isSameName } from '@gym-station/core/names';
import { createMachine, readMachine } from '../api/stationApi.js';
import { createMachineSync, withServerCalibration } from './machineSync.js';
import { createPin } from './pin.js';
import { createServerLink } from './serverLink.js';
import { createStationRecord, NOT_ENROLLED } from './stationRecord.js';

/** This tablet's place in a gym: its machine, sensor, calibration and credentials. */
export function createStation({ records, secrets, newId, randomHex }) {
  const record = createStationRecord(records);
  const link = createServerLink({ record, secrets, newId });
  const pin = createPin({ secrets, randomHex });
  const sync = createMachineSync({ record, link });
  const forgetSecrets = () => Promise.all([link.forget(), pin.forget()]);
  let unfinishedMachines = [];

  /** A second try under the same name finishes the first one's machine; another name leaves it. */
  function addMachine({ connection, gym }, { name, functions }) {
    const isThis = (tried) => tried.gymId === gym.id && isSameName(tried.name, name);
    const { id = newId() } = unfinishedMachines.find(isThis) ?? {};
    const machine = { id, gymId: gym.id, name, functions };
    unfinishedMachines.push(machine);
    return createMachine(connection, machine);
  }

  return {
    getState: record.getState,
    subscribe: record.subscribe,
    connection: link.connection,
    call: link.call,
    ...sync,
    setPin: pin.set,
    matchesPin: pin.matches,

    async load() {
      await record.load();
      // The iOS keychain outlives a reinstall, and a new owner must not inherit what it holds.
      await (record.getState().config ? link.load() : forgetSecrets());
    },

    /**
     * Takes over `machine` if it has an id, or else makes it. The machine's other tablets then
     * retire. Safe to repeat after a failure.
     */
    async enrol({ admin, machine: chosen, sensor, pin: newPin }) {
      const machine = chosen.id
        ? await readMachine(admin.connection, chosen.id)
        : await addMachine(admin, chosen);
      await pin.set(newPin);
      const config = {
        serverUrl: admin.connection.serverUrl,
        tabletId: await link.enrol(admin, machine.id),
        gymId: admin.gym.id,
        machineId: machine.id,
        sensorDeviceId: sensor.id,
        sensorName: sensor.name,
        onboardedAt: new Date().toISOString(),
      };
      const calibrations = withServerCalibration(machine.calibration, { ...NOT_ENROLLED, config });
      // The config is written last: until it exists, the tablet counts as new.
      await record.change(() => ({ ...NOT_ENROLLED, config, machine, calibrations }));
      unfinishedMachines = [];
      await admin.signOut();
    },

    /** Puts the tablet back in service. Its machine, sensor, calibration and PIN stay. */
    async enrolAgain(admin) {
      const tabletId = await link.enrol(admin, record.getState().config.machineId);
      await record.change(({ config }) => ({
        config: { ...config, tabletId },
        revoked: false,
        retirement: null,
      }));
      sync.refresh();
    },

    hasCalibrationFor({ name }) {
      const { calibrations, unsentCalibrations } = record.getStored();
      return [...calibrations, ...unsentCalibrations].some(({ sensorName }) => sensorName === name);
    },

    pairSensor: ({ id, name }) =>
      record.change(({ config }) => ({
        config: { ...config, sensorDeviceId: id, sensorName: name },
      })),

    /** Forgets the station. Unsent workouts and their tokens are the queue's, and stay. */
    async reset() {
      await record.change(() => NOT_ENROLLED);
      await forgetSecrets();
    },
  };
}
