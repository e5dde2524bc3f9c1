import { createTablet, readMachine } from '../api/stationApi.js';
import { calibrationFor, createMachineSync } from './machineSync.js';
import { addMachine, forgetNewMachine } from './newMachine.js';
import { createPin } from './pin.js';
import { createStationRecord, UNBOXED } from './stationRecord.js';

const TOKEN_KEY = 'station.tabletToken';

/**
 * This tablet's place in a gym: its machine, sensor, calibration and credentials.
 * `calibration` is only ever one that was made for the paired sensor.
 */
export function createStation({ records, secrets, newId, randomHex }) {
  const record = createStationRecord(records);
  const pin = createPin({ secrets, randomHex });
  let credential = null;

  function connection() {
    const { config } = record.getState();
    if (!config) return null;
    const { serverUrl, tabletId, gymId } = config;
    // With no token of its own the server refuses the tablet, and an admin can enrol it again.
    const tabletToken = credential?.id === tabletId ? credential.token : undefined;
    return { serverUrl, tabletId, tabletToken, gymId };
  }

  const sync = createMachineSync({ record, connection });

  async function registerTablet(admin, machineId) {
    const { id, token } = await createTablet(admin.connection, machineId);
    await secrets.write(TOKEN_KEY, { id, token });
    credential = { id, token };
    return id;
  }

  async function forgetSecrets() {
    credential = null;
    await Promise.all([secrets.remove(TOKEN_KEY), pin.forget()]);
  }

  return {
    getState: record.getState,
    subscribe: record.subscribe,
    connection,
    ...sync,
    setPin: pin.set,
    matchesPin: pin.matches,

    async load() {
      await record.load();
      if (record.getState().config) credential = await secrets.read(TOKEN_KEY);
      // The iOS keychain outlives a reinstall, and a new owner must not inherit what it holds.
      else await forgetSecrets();
    },

    /** Takes over `machine` if it has an id, or else makes it. Safe to repeat after a failure. */
    async enrol({ admin, machine: chosen, sensor, pin: newPin }) {
      const machine = chosen.id
        ? await readMachine(admin.connection, chosen.id)
        : await addMachine({ records, newId }, admin, chosen);
      const tabletId = await registerTablet(admin, machine.id);
      await pin.set(newPin);
      // The config is written last: until it exists, the tablet counts as new.
      await record.change(() => ({
        ...UNBOXED,
        machine,
        calibration: calibrationFor(machine, sensor.name),
        config: {
          serverUrl: admin.connection.serverUrl,
          tabletId,
          gymId: admin.gym.id,
          gymName: admin.gym.name,
          machineId: machine.id,
          sensorDeviceId: sensor.id,
          sensorName: sensor.name,
          onboardedAt: new Date().toISOString(),
        },
      }));
      await Promise.all([forgetNewMachine(records, admin.gym.id), admin.signOut()]);
    },

    /** Gives a revoked tablet a new token. Its machine, sensor, calibration and PIN stay. */
    async enrolAgain(admin) {
      const tabletId = await registerTablet(admin, record.getState().config.machineId);
      await record.change(({ config }) => ({ config: { ...config, tabletId }, revoked: false }));
      sync.refresh();
    },

    /** Never rejects: if the mark cannot be stored, the server's next refusal brings it back. */
    markRevoked: () => record.change(({ config }) => config && { revoked: true }).catch(() => {}),

    pairSensor: ({ id, name }) =>
      record.change(({ config, machine }) => ({
        config: { ...config, sensorDeviceId: id, sensorName: name },
        ...(name !== config.sensorName && {
          calibration: calibrationFor(machine, name),
          isCalibrationUnsent: false,
        }),
      })),

    /** Forgets the station. Unsent workouts and their tokens are the queue's, and stay. */
    async reset() {
      await record.change(() => UNBOXED);
      await forgetSecrets();
    },
  };
}
