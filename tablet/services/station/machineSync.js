import {
  addFunction,
  changeFunction,
  readMachine,
  removeFunction,
  renameMachine,
  uploadCalibration,
} from '../api/stationApi.js';
import { createSerialQueue, coalesced } from './serialQueue.js';

const withCalibration = (calibrations, added) => [
  ...calibrations.filter(({ sensorName }) => sensorName !== added.sensorName),
  added,
];

/** The tablet's `calibrations` once it has heard of the server's current one. */
export function withServerCalibration(offered, { calibrations, config }) {
  if (!offered) return calibrations;
  // One that names no sensor is for the one that is paired when it first arrives.
  const known = calibrations.find(({ updatedAt }) => updatedAt === offered.updatedAt);
  const sensorName = offered.sensorName ?? known?.sensorName ?? config.sensorName;
  // A server that was restored from a backup may have gone back to an older one.
  const held = calibrations.find((each) => each.sensorName === sensorName);
  if (offered.madeAt < held?.madeAt) return calibrations;
  return withCalibration(calibrations, { ...offered, sensorName });
}

/** Keeps the cached machine and calibrations in step with a server that may be away for days. */
export function createMachineSync({ record, link }) {
  const enqueue = createSerialQueue();

  const pushCalibration = (unsent) =>
    link.call(
      (connection) => uploadCalibration(connection, unsent),
      (accepted, { calibrations, unsentCalibrations }) => ({
        calibrations: withCalibration(calibrations, accepted),
        unsentCalibrations: unsentCalibrations.filter((each) => each !== unsent),
      }),
    );

  async function pushCalibrations() {
    const next = () => record.getStored().unsentCalibrations[0];
    while (next()) await pushCalibration(next());
  }

  function pullMachine() {
    const { machine: cached, revoked: wasRevoked } = record.getState();
    return link.call(
      (connection) => readMachine(connection, cached.id),
      ({ retirement = null, ...machine }, stored) => ({
        // An edit since we asked makes this answer the older news.
        machine: stored.machine === cached ? machine : stored.machine,
        calibrations: withServerCalibration(machine.calibration, stored),
        revoked: stored.revoked && !wasRevoked,
        retirement,
      }),
    );
  }

  /** Never rejects: on any failure the station carries on with what it has cached. */
  const refresh = coalesced(async () => {
    for (const step of [pushCalibrations, pullMachine]) {
      if (link.connection()) await step().catch(() => {});
    }
  });

  /** Resolves once it is stored on the tablet. The upload follows when the server can be reached. */
  async function saveCalibration({ tareRaw, kgPerRaw, cmPerCount, direction }) {
    await record.change(({ config, machine, unsentCalibrations }) => ({
      unsentCalibrations: withCalibration(unsentCalibrations, {
        machineId: config.machineId,
        tareRaw,
        kgPerRaw,
        cmPerCount,
        direction,
        sensorName: config.sensorName,
        updatedAt: new Date().toISOString(),
        byTabletId: config.tabletId,
        replaces: machine.calibration?.updatedAt,
      }),
    }));
    refresh();
  }

  /** An edit needs the server, and sends only what it changes, so it undoes nobody else's. */
  const editing = (send) => (change) =>
    enqueue(() =>
      link.call(
        (connection) => send(connection, record.getState().machine.id, change),
        (machine) => ({ machine }),
      ),
    ).finally(() => {
      // A slow answer may be older than what it replaced, and a failed edit may have arrived.
      refresh();
    });

  return {
    refresh,
    saveCalibration,
    renameMachine: editing(renameMachine),
    addFunction: editing(addFunction),
    changeFunction: editing(changeFunction),
    removeFunction: editing(removeFunction),
  };
}
