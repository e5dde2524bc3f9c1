import {
  END_REASONS,
  REST_S,
  SPEED_LOSS_PERCENT,
  TARGET_REPS,
  TARGET_SETS,
  UPLOAD,
  WORKOUT_SETS,
} from '@gym-station/core/limits';
import {
  PLANNED_SET_FIELDS,
  REP_FIELDS,
  SET_FIELDS,
  TEMPO_FIELDS,
} from '@gym-station/core/workout';
import {
  arrayOf,
  boolean,
  Day,
  described,
  EXAMPLE_IDS,
  extensible,
  Id,
  integer,
  MuscleGroup,
  named,
  number,
  object,
  oneOf,
  orNull,
  string,
  Time,
  UserRef,
  within,
} from '../http/schemas.js';

const Figure = within(number, UPLOAD.figure);

/** A part of a workout, which a newer tablet may have added to. */
const recordOf = ({ required, optional }, more) =>
  extensible(object({ ...required, ...more }, optional));

const Rep = named('Rep', recordOf(REP_FIELDS), {
  index: 1,
  rangeCm: 30,
  concentricMs: 1000,
  eccentricMs: 2500,
  holdMs: 500,
  peakKg: 40,
  peakForceN: 451.3,
  workJ: 117.72,
  meanSpeedMps: 0.3,
  meanPowerW: 117.7,
  feedback: ['full_range'],
});

const SetRecord = named(
  'SetRecord',
  recordOf(SET_FIELDS, { reps: arrayOf(Rep, UPLOAD.repsPerSet) }),
  {
    index: 1,
    kind: 'work',
    targetReps: 1,
    targetLoadKg: 40,
    reps: [Rep.example],
    durationMs: 3500,
    loadKg: 40,
    avgRangeCm: 30,
  },
);

const workout = {
  id: Id,
  gymId: Id,
  machineId: Id,
  functionId: Id,
  muscleGroup: MuscleGroup,
  targetSets: within(integer, TARGET_SETS),
  targetReps: within(integer, TARGET_REPS),
  restS: within(integer, REST_S),
  totalWorkJ: described(Figure, 'May exceed the reps’ sum: a lift that became no rep is work too'),
  kcal: Figure,
  avgRangeCm: within(number, UPLOAD.rangeCm),
  totalReps: within(integer, UPLOAD.totalReps),
  startedAt: described(Time, 'By the tablet’s clock'),
  endedAt: Time,
  state: oneOf(['finished', 'aborted']),
};

const workoutExample = {
  id: EXAMPLE_IDS.session,
  gymId: EXAMPLE_IDS.gym,
  machineId: EXAMPLE_IDS.machine,
  functionId: EXAMPLE_IDS.function,
  muscleGroup: 'chest',
  targetSets: 1,
  targetReps: 1,
  restS: 60,
  totalWorkJ: 117.72,
  kcal: 0.1125,
  avgRangeCm: 30,
  totalReps: 1,
  startedAt: '2026-03-01T18:30:00.000Z',
  endedAt: '2026-03-01T18:30:12.000Z',
  state: 'finished',
  endReason: 'completed',
};

const outcome = {
  endReason: orNull(oneOf(END_REASONS)),
  planId: described(orNull(Id), 'The plan that it followed, which may since have been deleted'),
};

/** The fields of an upload that its summary keeps. */
export const SUMMARY_FIELDS = Object.keys({ ...workout, ...outcome });

const sets = arrayOf(SetRecord, UPLOAD.sets);

const targets = {
  plannedSets: described(
    arrayOf(recordOf(PLANNED_SET_FIELDS), WORKOUT_SETS),
    'What was asked at the start, also the sets that were never begun',
  ),
  tempo: orNull(recordOf(TEMPO_FIELDS)),
  stopAtSpeedLossPercent: orNull(within(number, SPEED_LOSS_PERCENT)),
};

const setByServer = {
  userId: orNull(string),
  userName: described(orNull(string), 'Null also while the person’s membership is pending'),
  anonymous: boolean,
  gymName: string,
  machineName: described(string, 'As it was on the day, like `functionName`'),
  functionName: string,
  day: described(string, 'The gym’s local day on which the session began'),
  receivedAt: described(Time, 'By the server’s clock'),
  syncState: oneOf(['synced']),
};

const marks = {
  wrongClock: described(
    boolean,
    'True when `startedAt` is before 2020, or over a day after `receivedAt`. ' +
      'The session is then listed, dated and totalled by `receivedAt`',
  ),
};

const SERVER_FIELDS = Object.keys({ ...setByServer, ...marks });

export const Upload = named(
  'SessionUpload',
  described(
    extensible(object({ ...workout, sets }, { ...outcome, ...targets }), { except: SERVER_FIELDS }),
    `Unknown fields are kept, but for those that the server sets: ${SERVER_FIELDS.join(', ')}.`,
  ),
  { ...workoutExample, sets: [SetRecord.example] },
);

export const Receipt = named('UploadReceipt', object({ id: string }), { id: EXAMPLE_IDS.session });

export const SessionSummary = named(
  'SessionSummary',
  object({ ...workout, ...setByServer }, { ...outcome, ...marks }),
  {
    ...workoutExample,
    userId: EXAMPLE_IDS.user,
    userName: 'Ana Souza',
    anonymous: false,
    gymName: 'Northside Strength',
    machineName: 'Chest press / Row 01',
    functionName: 'Chest press',
    day: '2026-03-01',
    receivedAt: '2026-03-01T18:30:15.000Z',
    syncState: 'synced',
  },
);

export const Session = named(
  'Session',
  extensible(object({ ...workout, sets, ...setByServer }, { ...outcome, ...targets, ...marks })),
  { ...SessionSummary.example, sets: [SetRecord.example] },
);

const Change = named(
  'SessionChange',
  object({ id: string, deleted: boolean }, { session: described(Session, 'Unless deleted') }),
  { id: EXAMPLE_IDS.session, deleted: false, session: Session.example },
);

export const Changes = named(
  'SessionChanges',
  object({
    items: arrayOf(Change),
    nextCursor: described(string, 'Keep it for the next call, also when there were no items'),
    hasMore: boolean,
  }),
  { items: [Change.example], nextCursor: 'WzQyLCJ2aWV3Il0.c2lnbmF0dXJl', hasMore: false },
);

const DayOrTime = {
  anyOf: [{ ...Day, 'x-rule': 'must be a day such as 2026-03-01, or a time' }, Time],
};

export const periodFilters = {
  from: described(DayOrTime, 'The first local day (2026-03-01), or the earliest start time'),
  to: described(DayOrTime, 'The last local day, or the latest start time'),
};

export const workoutFilters = {
  gymId: Id,
  machineId: Id,
  functionId: Id,
  muscleGroup: MuscleGroup,
  ...periodFilters,
};

export const sessionFilters = { userId: UserRef, ...workoutFilters };
