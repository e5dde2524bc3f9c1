import {
  arrayOf,
  described,
  EXAMPLE_IDS,
  integer,
  MuscleGroup,
  named,
  number,
  object,
  orNull,
  string,
} from '../http/schemas.js';

/** The totals of one part of a report: `totals`, and the `fields` that say which part. */
const partOf = (totals, name, fields, example) =>
  named(name, object({ ...fields, ...totals.properties }), { ...example, ...totals.example });

const volume = { sessions: integer, sets: integer, reps: integer, workJ: number };
const volumeExample = { sessions: 1, sets: 3, reps: 30, workJ: 3531.6 };
const machine = { machineId: string, machineName: string };
const machineExample = { machineId: EXAMPLE_IDS.machine, machineName: 'Chest press / Row 01' };

const Training = named(
  'Training',
  object({
    ...volume,
    kcal: described(number, 'An estimate'),
    maxLoadKg: number,
    avgLoadKg: described(number, 'Like the other averages, over all reps'),
    avgRangeCm: number,
    avgSpeedMps: described(number, 'While lifting'),
    fullRangeShare: described(number, 'From 0 to 1'),
  }),
  {
    ...volumeExample,
    kcal: 3.38,
    maxLoadKg: 42.5,
    avgLoadKg: 40,
    avgRangeCm: 30,
    avgSpeedMps: 0.3,
    fullRangeShare: 0.9,
  },
);

const period = described(string, 'The gym’s local day, or the Monday of the week');
const PeriodTraining = partOf(Training, 'PeriodTraining', { period }, { period: '2026-03-01' });

const MuscleGroupTraining = partOf(
  Training,
  'MuscleGroupTraining',
  { muscleGroup: MuscleGroup },
  { muscleGroup: 'chest' },
);

const FunctionTraining = partOf(
  PeriodTraining,
  'FunctionTraining',
  { muscleGroup: MuscleGroup, gymId: string, ...machine, functionId: string, functionName: string },
  {
    muscleGroup: 'chest',
    gymId: EXAMPLE_IDS.gym,
    ...machineExample,
    functionId: EXAMPLE_IDS.function,
    functionName: 'Chest press',
  },
);

export const Progress = named(
  'Progress',
  object({
    items: described(arrayOf(FunctionTraining), 'One for each period and function, newest first'),
    byPeriod: arrayOf(PeriodTraining),
    byMuscleGroup: arrayOf(MuscleGroupTraining),
    totals: Training,
    nextCursor: described(orNull(string), 'Always null: narrow the report with `from` and `to`'),
  }),
  {
    items: [FunctionTraining.example],
    byPeriod: [PeriodTraining.example],
    byMuscleGroup: [MuscleGroupTraining.example],
    totals: Training.example,
    nextCursor: null,
  },
);

const use = {
  properties: {
    ...volume,
    anonymousSessions: integer,
    activeMs: described(integer, 'Time in sets, without the rests'),
  },
  example: { ...volumeExample, anonymousSessions: 0, activeMs: 105_000 },
};

const MachineUse = partOf(use, 'MachineUse', machine, machineExample);
const DayUse = partOf(use, 'DayUse', { day: string }, { day: '2026-03-01' });
const HourUse = partOf(
  use,
  'HourUse',
  { hour: described(integer, 'From 0 to 23, local') },
  { hour: 18 },
);
const members = described(integer, 'How many different people trained');
const TotalUse = partOf(use, 'TotalUse', { members }, { members: 1 });

export const Usage = named(
  'Usage',
  object({
    byMachine: arrayOf(MachineUse),
    byDay: arrayOf(DayUse),
    byHour: arrayOf(HourUse),
    totals: TotalUse,
  }),
  {
    byMachine: [MachineUse.example],
    byDay: [DayUse.example],
    byHour: [HourUse.example],
    totals: TotalUse.example,
  },
);
