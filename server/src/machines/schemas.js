import {
  CM_PER_COUNT,
  FUNCTIONS_PER_MACHINE,
  START_POSITIONS,
  UPLOAD,
} from '@gym-station/core/limits';
import { Gym } from '../gyms/schemas.js';
import {
  arrayOf,
  boolean,
  described,
  EXAMPLE_IDS,
  Id,
  integer,
  MuscleGroup,
  Name,
  named,
  number,
  object,
  oneOf,
  orNull,
  string,
  Time,
  within,
} from '../http/schemas.js';
import { Tablet } from '../tablets/schemas.js';
import { PROBLEMS } from './fleet.js';

export const CONFLICTS = {
  retired: { machine_retired: 'The machine is retired' },
  machineName: { machine_name_taken: 'The gym has a machine of that name' },
  functionName: { function_name_taken: 'Two functions would share a name' },
};

const scale = {
  tareRaw: within(integer, { min: -(2 ** 31), max: 2 ** 31 - 1 }),
  kgPerRaw: { ...number, exclusiveMinimum: 0, maximum: UPLOAD.loadKg.max },
  cmPerCount: within(number, CM_PER_COUNT),
};
const Direction = described({ ...integer, enum: [1, -1] }, '1 if counts rise as the load rises');

export const NewCalibration = named(
  'NewCalibration',
  object(scale, {
    direction: Direction,
    sensorName: described(orNull(Name), 'Only a tablet paired with this sensor uses it'),
    updatedAt: Time,
    sentAt: described(Time, 'From a tablet: what the clock that gave `updatedAt` says now'),
    replaces: described(Time, 'From a tablet: the `updatedAt` of the one that it knew as current'),
    byTabletId: described(orNull(Id), 'From a tablet: its id when it made the calibration'),
  }),
  { tareRaw: 84_210, kgPerRaw: 0.0001, cmPerCount: 0.025 },
);

export const Calibration = named(
  'Calibration',
  object({
    machineId: string,
    ...scale,
    direction: Direction,
    sensorName: orNull(string),
    updatedAt: described(Time, 'By the sender’s clock'),
    madeAt: described(Time, 'By the server’s clock. The latest is the current one'),
    byTabletId: orNull(string),
  }),
  {
    machineId: EXAMPLE_IDS.machine,
    ...NewCalibration.example,
    direction: 1,
    sensorName: 'DFS-7A21',
    updatedAt: Tablet.example.calibratedAt,
    madeAt: Tablet.example.calibratedAt,
    byTabletId: EXAMPLE_IDS.tablet,
  },
);

const exercise = { name: Name, muscleGroup: MuscleGroup };
const movement = {
  startsAt: described(oneOf(START_POSITIONS), 'Where the load rests between reps'),
  reversed: described(boolean, 'Whether this function turns the encoder the other way'),
};
const CHEST_PRESS = { name: 'Chest press', muscleGroup: 'chest' };

const MachineFunction = named('MachineFunction', object({ id: string, ...exercise, ...movement }), {
  id: EXAMPLE_IDS.function,
  ...CHEST_PRESS,
  startsAt: 'bottom',
  reversed: false,
});

export const NewFunction = named(
  'NewFunction',
  object(exercise, { ...movement, replaces: described(Id, 'The function whose place it takes') }),
  CHEST_PRESS,
);

export const FunctionChange = named('FunctionChange', object({}, { ...exercise, ...movement }), {
  name: 'Incline press',
});

const wholeMachine = {
  name: Name,
  functions: arrayOf(object(exercise, { id: Id, ...movement }), FUNCTIONS_PER_MACHINE),
};

export const MachineName = named('MachineName', object({ name: Name }), { name: 'Press 01' });

export const MachineChange = named('MachineChange', object(wholeMachine), {
  ...MachineName.example,
  functions: [CHEST_PRESS],
});

export const NewMachine = named('NewMachine', object({ gymId: Id, ...wholeMachine }, { id: Id }), {
  gymId: EXAMPLE_IDS.gym,
  ...MachineChange.example,
});

const { language, weightUnit } = Gym.properties;

const machineProperties = {
  id: string,
  gymId: string,
  gymName: string,
  gym: object({ name: string, language, weightUnit }),
  name: string,
  functions: arrayOf(MachineFunction),
  calibration: orNull(Calibration),
  retiredAt: orNull(Time),
};

export const Machine = named(
  'Machine',
  object(machineProperties, {
    retirement: described(
      oneOf(['tablet_replaced', 'machine_retired']),
      'Only for a tablet that should retire, once it has uploaded everything',
    ),
  }),
  {
    id: EXAMPLE_IDS.machine,
    gymId: EXAMPLE_IDS.gym,
    gymName: Gym.example.name,
    gym: { name: Gym.example.name, language: 'en', weightUnit: 'kg' },
    ...MachineName.example,
    functions: [MachineFunction.example],
    calibration: Calibration.example,
    retiredAt: null,
  },
);

export const MachineStatus = named(
  'MachineStatus',
  object({
    ...machineProperties,
    problems: described(arrayOf(oneOf(Object.keys(PROBLEMS))), 'Empty when it needs nobody'),
    tablets: arrayOf(Tablet),
  }),
  { ...Machine.example, problems: [], tablets: [Tablet.example] },
);

export const Exercise = named(
  'Exercise',
  object({
    machineId: string,
    machineName: string,
    functionId: string,
    functionName: string,
    muscleGroup: MuscleGroup,
  }),
  {
    machineId: EXAMPLE_IDS.machine,
    machineName: MachineName.example.name,
    functionId: EXAMPLE_IDS.function,
    functionName: CHEST_PRESS.name,
    muscleGroup: CHEST_PRESS.muscleGroup,
  },
);
