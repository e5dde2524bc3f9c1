import {
  arrayOf,
  described,
  integer,
  MuscleGroup,
  number,
  object,
  orNull,
  string,
} from '../http/schemas.js';

const volume = { sessions: integer, sets: integer, reps: integer, workJ: number };

const training = {
  ...volume,
  kcal: described(number, 'An estimate'),
  maxLoadKg: number,
  avgLoadKg: described(number, 'Like the other averages, over all reps'),
  avgRangeCm: number,
  avgSpeedMps: described(number, 'While lifting'),
  fullRangeShare: described(number, 'From 0 to 1'),
};
const period = described(string, 'The gym’s local day, or the Monday of the week');

export const Progress = object({
  items: described(
    arrayOf(
      object({
        period,
        muscleGroup: MuscleGroup,
        gymId: string,
        machineId: string,
        machineName: string,
        functionId: string,
        functionName: string,
        ...training,
      }),
    ),
    'One for each period and function, newest first',
  ),
  byPeriod: arrayOf(object({ period, ...training })),
  byMuscleGroup: arrayOf(object({ muscleGroup: MuscleGroup, ...training })),
  totals: object(training),
  nextCursor: described(orNull(string), 'Always null: narrow the report with `from` and `to`'),
});

const use = {
  ...volume,
  anonymousSessions: integer,
  activeMs: described(integer, 'Time in sets, without the rests'),
};

export const Usage = object({
  byMachine: arrayOf(object({ machineId: string, machineName: string, ...use })),
  byDay: arrayOf(object({ day: string, ...use })),
  byHour: arrayOf(object({ hour: described(integer, 'From 0 to 23, local'), ...use })),
  totals: object(use),
});
