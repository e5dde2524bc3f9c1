import { readMachine, updateMachine, uploadCalibration } from '../api/stationApi.js';

const UPLOAD_RETRY_MS = 30_000;

const madeAtMs = (calibration) => (calibration ? Date.parse(calibration.updatedAt) : -Infinity);

/** The server's calibration for `machine`, if it was made for this sensor. */
export const calibrationFor = (machine, sensorName) =>
  machine.calibration?.sensorName === sensorName ? machine.calibration : null;

/** Keeps the cached machine and calibration in step with the server, which may be away for days. */
export function createMachineSync({ record, connection }) {
  let retryTimer;

  async function pushCalibration() {
    const { calibration, isCalibrationUnsent } = record.getState();
    if (!isCalibrationUnsent) return;
    await uploadCalibration(connection(), calibration);
    await record.change((now) => now.calibration === calibration && { isCalibrationUnsent: false });
  }

  async function pullMachine() {
    const before = record.getState();
    const machine = await readMachine(connection(), before.config.machineId);
    await record.change((now) => {
      // An edit, an enrolment or a reset since we asked makes this answer the older news.
      if (now.machine !== before.machine) return null;
      const offered = calibrationFor(machine, now.config.sensorName);
      const isNewer = !now.isCalibrationUnsent && madeAtMs(offered) > madeAtMs(now.calibration);
      return { machine, revoked: false, calibration: isNewer ? offered : now.calibration };
    });
  }

  /** Runs a call made with the tablet's token, noting when the server has revoked that token. */
  async function asTablet(call) {
    const { tabletId } = connection();
    try {
      await call();
    } catch (error) {
      if (error.status === 401 && !error.isOffline) {
        await record.change(({ config }) => config?.tabletId === tabletId && { revoked: true });
      }
      throw error;
    }
  }

  /** Never rejects: on any failure the station carries on with what it has cached. */
  async function refresh() {
    for (const step of [pushCalibration, pullMachine]) {
      if (connection()) await asTablet(step).catch(() => {});
    }
    clearTimeout(retryTimer);
    const { isCalibrationUnsent, revoked } = record.getState();
    if (isCalibrationUnsent && !revoked) retryTimer = setTimeout(refresh, UPLOAD_RETRY_MS);
  }

  /** Resolves once it is stored on the tablet. The upload follows when the server can be reached. */
  async function saveCalibration({ tareRaw, kgPerRaw, cmPerCount, direction }) {
    await record.change(({ config, machine, calibration }) => {
      // Dated after every copy we know, so that a slow clock cannot make it look the older one.
      const knownMs = Math.max(madeAtMs(calibration), madeAtMs(machine.calibration));
      return {
        isCalibrationUnsent: true,
        calibration: {
          machineId: config.machineId,
          tareRaw,
          kgPerRaw,
          cmPerCount,
          direction,
          sensorName: config.sensorName,
          updatedAt: new Date(Math.max(Date.now(), knownMs + 1)).toISOString(),
          byTabletId: config.tabletId,
        },
      };
    });
    refresh();
  }

  /** Needs the server, which gives each new function the id that workouts are filed under. */
  const saveFunctions = (functions) =>
    asTablet(async () => {
      const machine = await updateMachine(connection(), {
        ...record.getState().machine,
        functions,
      });
      await record.change(({ config }) => config?.machineId === machine.id && { machine });
    });

  return { refresh, saveCalibration, saveFunctions };
}
