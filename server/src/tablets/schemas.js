import {
  boolean,
  described,
  EXAMPLE_IDS,
  Id,
  integer,
  Name,
  named,
  object,
  orNull,
  string,
  text,
  Time,
  within,
} from '../http/schemas.js';

export const NewTablet = named(
  'NewTablet',
  object(
    { machineId: Id },
    {
      replace: described(boolean, 'Whether the machine’s other tablets are to retire'),
      id: described(Id, 'One of your own, so that a retry enrols no second tablet'),
    },
  ),
  { machineId: EXAMPLE_IDS.machine, replace: true },
);

export const Enrolment = named(
  'Enrolment',
  object({ id: string, token: described(string, 'Shown only this once') }),
  { id: EXAMPLE_IDS.tablet, token: 'q0Xv3nJ8c2mYk7Lr5TgB9wZs1HdE4aUp6NfCi0oKxVM' },
);

const Word = text({ min: 1, max: 40 });
const SENSOR_STATES =
  '`connected`, `scanning`, `lost`, or what blocks Bluetooth: `denied`, `bluetooth_off`, `location_off`';

export const TabletReport = named(
  'TabletReport',
  object({
    appVersion: Word,
    sensorName: Name,
    sensorState: described(Word, SENSOR_STATES),
    hasLoadReading: boolean,
    isCalibrated: boolean,
    queueLength: described(within(integer, { min: 0, max: 1e9 }), 'Workouts waiting to upload'),
    areUploadsStuck: boolean,
  }),
  {
    appVersion: '1.2.0',
    sensorName: 'DFS-7A21',
    sensorState: 'connected',
    hasLoadReading: true,
    isCalibrated: true,
    queueLength: 0,
    areUploadsStuck: false,
  },
);

export const Tablet = named(
  'Tablet',
  object({
    id: string,
    enrolledAt: Time,
    replacedAt: described(orNull(Time), 'A replaced tablet is listed until it has retired'),
    lastSeenAt: described(orNull(Time), 'To the minute'),
    queueLength: described(orNull(integer), 'Workouts waiting on the tablet, as it last said'),
    calibratedAt: orNull(Time),
    appVersion: described(orNull(string), 'Null, like the next two, until it has sent a report'),
    sensorName: orNull(string),
    sensorState: described(orNull(string), SENSOR_STATES),
  }),
  {
    id: EXAMPLE_IDS.tablet,
    enrolledAt: '2026-01-12T09:00:00.000Z',
    replacedAt: null,
    lastSeenAt: '2026-03-01T18:30:00.000Z',
    queueLength: 0,
    calibratedAt: '2026-01-12T09:10:00.000Z',
    appVersion: '1.2.0',
    sensorName: 'DFS-7A21',
    sensorState: 'connected',
  },
);
