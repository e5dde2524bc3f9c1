import {
  NOTE_LENGTH,
  SPEED_LOSS_PERCENT,
  TARGET_SETS,
  TEMPO_TOTAL_S,
} from '@gym-station/core/limits';
import { PLANNED_SET_FIELDS, TEMPO_FIELDS } from '@gym-station/core/workout';
import {
  arrayOf,
  boolean,
  described,
  EXAMPLE_IDS,
  Id,
  integer,
  named,
  number,
  object,
  orNull,
  string,
  text,
  Time,
  trimmed,
  within,
} from '../http/schemas.js';
import { Exercise } from '../machines/schemas.js';

const objectOf = ({ required, optional }) => object(required, optional);

const PlannedSet = named('PlannedSet', objectOf(PLANNED_SET_FIELDS), {
  kind: 'work',
  reps: 8,
  loadKg: 42.5,
  restS: 90,
});

const Tempo = named(
  'Tempo',
  described(objectOf(TEMPO_FIELDS), `The three add up to ${TEMPO_TOTAL_S} s at most`),
  { liftS: 1, holdS: 0.5, lowerS: 2 },
);

const Note = { ...trimmed(text(NOTE_LENGTH)), pattern: '^(?:[^\\p{Cc}\\p{Cs}]|[\\t\\r\\n])*$' };

const sets = arrayOf(PlannedSet, TARGET_SETS);
const guidance = {
  tempo: orNull(Tempo),
  stopAtSpeedLossPercent: described(
    orNull(within(number, SPEED_LOSS_PERCENT)),
    'The station advises stopping once a lift is this much slower than the set’s fastest',
  ),
  note: orNull(Note),
};
const prescription = {
  sets: [{ kind: 'warmup', reps: 10, loadKg: 20, restS: 45 }, PlannedSet.example],
  tempo: Tempo.example,
  stopAtSpeedLossPercent: 30,
  note: 'Shoulder blades on the pad',
};

const replaces = described(
  orNull(Id),
  'The `id` of the plan that you read, or null if there was none. If that is no longer so, ' +
    'nothing changes',
);

export const NewPlan = named('NewPlan', object({ sets }, { ...guidance, replaces }), prescription);

export const PlanDeletion = named('PlanDeletion', object({}, { replaces }), {
  replaces: EXAMPLE_IDS.plan,
});

const PlanResult = named(
  'PlanResult',
  object({
    sessionId: string,
    plannedReps: described(integer, 'Over the plan’s work sets'),
    doneReps: described(integer, 'Over the session’s work sets'),
    metTargets: described(
      boolean,
      'Every work set had its reps, at its load or within a small plate',
    ),
  }),
  { sessionId: EXAMPLE_IDS.session, plannedReps: 8, doneReps: 7, metTargets: false },
);

const place = { gymId: string, gymName: string, ...Exercise.properties };
const examplePlace = { gymId: EXAMPLE_IDS.gym, gymName: 'Northside Strength', ...Exercise.example };

export const Plan = named(
  'Plan',
  object({
    id: described(string, 'New with every save'),
    ...place,
    sets,
    ...guidance,
    author: described(
      object({ id: orNull(string), name: orNull(string) }),
      'Both are null once that account is deleted',
    ),
    updatedAt: Time,
    lastResult: described(
      orNull(PlanResult),
      'Of the newest session with this `id` as its `planId`',
    ),
  }),
  {
    id: EXAMPLE_IDS.plan,
    ...examplePlace,
    ...prescription,
    author: { id: EXAMPLE_IDS.user, name: 'Tomás Ferreira' },
    updatedAt: '2026-02-27T10:04:31.000Z',
    lastResult: PlanResult.example,
  },
);

export const EarlierPlan = named(
  'EarlierPlan',
  object({
    id: string,
    machineId: string,
    functionId: string,
    sets,
    updatedAt: Time,
    withdrawnAt: Time,
  }),
  {
    id: EXAMPLE_IDS.plan,
    machineId: EXAMPLE_IDS.machine,
    functionId: EXAMPLE_IDS.function,
    sets: prescription.sets,
    updatedAt: Plan.example.updatedAt,
    withdrawnAt: '2026-03-06T09:30:00.000Z',
  },
);

export const PersonalRecords = named(
  'PersonalRecords',
  object({
    ...place,
    heaviest: orNull(object({ loadKg: number, reps: integer, sessionId: string })),
    bestEstimate: described(
      orNull(object({ oneRepMaxKg: number, sessionId: string })),
      'The one-rep maximum by Epley’s formula, crediting at most 12 reps',
    ),
    usualRangeCm: described(number, 'The median `avgRangeCm` of the newest five sessions'),
  }),
  {
    ...examplePlace,
    heaviest: { loadKg: 45, reps: 6, sessionId: EXAMPLE_IDS.session },
    bestEstimate: { oneRepMaxKg: 54, sessionId: EXAMPLE_IDS.session },
    usualRangeCm: 31.5,
  },
);

/** What a login on a tablet adds, for that machine. */
export const coachingProperties = {
  plans: arrayOf(Plan),
  records: arrayOf(PersonalRecords),
  knownLoadsKg: described(arrayOf(number), 'Loads lately lifted on it, which show its plates'),
};
