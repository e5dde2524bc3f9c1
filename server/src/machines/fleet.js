import { TABLET_SILENT_AFTER_MS } from '@gym-station/core/limits';
import { readPage } from '../http/pages.js';
import { tabletsOf } from '../tablets/tablets.js';
import { toIso } from '../time.js';
import { machinesWithGyms, presentMachines } from './machines.js';

// A tablet scans for a few seconds after each launch, and then calls the sensor lost.
const UNTROUBLED_SENSOR_STATES = ['connected', 'scanning', 'idle'];

const lastHeardAt = ({ lastSeenAt, enrolledAt }) => lastSeenAt ?? enrolledAt;
const isSilent = (tablet, nowMs) => nowMs - lastHeardAt(tablet) > TABLET_SILENT_AFTER_MS;

/** A tablet that sends no reports, or has stopped sending them, is judged by its queue. */
function hasStuckUploads(tablet, nowMs) {
  const { report, queueLength } = tablet;
  return report?.areUploadsStuck || (queueLength > 0 && (!report || isSilent(tablet, nowMs)));
}

/** Why a machine may need someone. `report` is the last one from its `tablet`, if it has both. */
export const PROBLEMS = {
  no_tablet: ({ tablet }) => !tablet,
  silent: ({ tablet, nowMs }) => tablet && isSilent(tablet, nowMs),
  sensor_lost: ({ report }) => report && !UNTROUBLED_SENSOR_STATES.includes(report.sensorState),
  no_load_reading: ({ report }) => report?.sensorState === 'connected' && !report.hasLoadReading,
  needs_calibration: ({ report, machine }) => !(report?.isCalibrated ?? machine.calibration),
  // Workouts on a replaced tablet are as much at risk as any.
  uploads_stuck: ({ tablets, nowMs }) => tablets.some((each) => hasStuckUploads(each, nowMs)),
};

function problemsOf(machine, tablets, nowMs) {
  const [tablet] = tablets
    .filter(({ replacedAt }) => replacedAt === null)
    .sort((a, b) => lastHeardAt(b) - lastHeardAt(a));
  const facts = { machine, tablets, tablet, report: tablet?.report, nowMs };
  return Object.keys(PROBLEMS).filter((problem) => PROBLEMS[problem](facts));
}

const presentTablet = ({ report, ...tablet }, { calibration }) => ({
  ...tablet,
  enrolledAt: toIso(tablet.enrolledAt),
  replacedAt: toIso(tablet.replacedAt),
  lastSeenAt: toIso(tablet.lastSeenAt),
  calibratedAt: calibration?.updatedAt ?? null,
  appVersion: report?.appVersion ?? null,
  sensorName: report?.sensorName ?? null,
  sensorState: report?.sensorState ?? null,
});

async function presentFleet(context, rows) {
  const ids = rows.map(({ id }) => id);
  const allTablets = await tabletsOf(context, ids);
  return (await presentMachines(context, rows)).map((machine) => {
    const tablets = allTablets.filter(({ machineId }) => machineId === machine.id);
    return {
      ...machine,
      problems: problemsOf(machine, tablets, context.now()),
      tablets: tablets.map((tablet) => presentTablet(tablet, machine)),
    };
  });
}

export const listFleet = (context, gymId, paging) =>
  readPage(context, {
    query: machinesWithGyms(context.db)
      .where('machines.gymId', '=', gymId)
      .where('machines.retiredAt', 'is', null),
    keys: ['machines.createdAt', 'machines.id'],
    paging,
    present: (rows) => presentFleet(context, rows),
  });
