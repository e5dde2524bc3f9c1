import {
  END_REASONS,
  FEEDBACK_CODES,
  REST_S,
  TARGET_REPS,
  TARGET_SETS,
  UPLOAD,
} from '@gym-station/core/limits';
import {
  arrayOf,
  boolean,
  described,
  Id,
  integer,
  MuscleGroup,
  number,
  object,
  oneOf,
  orNull,
  string,
  Time,
  UserRef,
  within,
} from '../http/schemas.js';

const RangeCm = within(number, UPLOAD.rangeCm);
const LoadKg = within(number, UPLOAD.loadKg);
const DurationMs = within(number, UPLOAD.durationMs);
const Figure = within(number, UPLOAD.figure);
const count = (max) => within(integer, { min: 0, max });

const Rep = object(
  {
    index: count(UPLOAD.sets.max * UPLOAD.repsPerSet.max),
    rangeCm: RangeCm,
    concentricMs: DurationMs,
    eccentricMs: DurationMs,
    peakKg: LoadKg,
    workJ: Figure,
  },
  {
    meanSpeedMps: Figure,
    meanPowerW: Figure,
    feedback: arrayOf(oneOf(FEEDBACK_CODES), { min: 0, max: FEEDBACK_CODES.length }),
  },
);

const SetRecord = object({
  index: count(UPLOAD.sets.max),
  reps: arrayOf(Rep, UPLOAD.repsPerSet),
  durationMs: DurationMs,
  loadKg: LoadKg,
  avgRangeCm: RangeCm,
});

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
  avgRangeCm: RangeCm,
  totalReps: { ...integer, minimum: 1 },
  startedAt: described(Time, 'By the tablet’s clock'),
  endedAt: Time,
  state: oneOf(['finished', 'aborted']),
};
const Sets = arrayOf(SetRecord, UPLOAD.sets);
const endReason = { ...orNull(string), enum: [...END_REASONS, null] };

export const Upload = described(
  object({ ...workout, sets: Sets }, { endReason }),
  '`userId`, `anonymous` and `syncState` may be sent and are ignored.',
);

const summary = {
  ...workout,
  userId: orNull(string),
  userName: orNull(string),
  anonymous: boolean,
  gymName: string,
  machineName: string,
  functionName: string,
  day: described(string, 'The gym’s local day on which the session began'),
  receivedAt: described(Time, 'By the server’s clock'),
  syncState: oneOf(['synced']),
};
export const SessionSummary = object(summary, { endReason });
export const Session = object({ ...summary, sets: Sets }, { endReason });

export const Changes = object({
  items: arrayOf(
    object({ id: string, deleted: boolean }, { session: described(Session, 'Unless deleted') }),
  ),
  nextCursor: described(string, 'Keep it for the next call, also when there were no items'),
  hasMore: boolean,
});

const Day = { ...Time, format: 'date', 'x-rule': 'must be a day such as 2026-03-01, or a time' };
const DayOrTime = { anyOf: [Day, Time] };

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
