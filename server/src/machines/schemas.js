import {
  CM_PER_COUNT,
  FUNCTIONS_PER_MACHINE,
  START_POSITIONS,
  UPLOAD,
} from '@gym-station/core/limits';
import {
  arrayOf,
  boolean,
  described,
  Id,
  integer,
  MuscleGroup,
  Name,
  number,
  object,
  oneOf,
  orNull,
  string,
  Time,
  within,
} from '../http/schemas.js';

const StartsAt = described(oneOf(START_POSITIONS), 'Where the load rests between reps');
const Reversed = described(boolean, 'Whether this function turns the encoder the other way');

const NewFunction = object(
  { name: Name, muscleGroup: MuscleGroup },
  { id: Id, startsAt: StartsAt, reversed: Reversed },
);

const machineFields = { name: Name, functions: arrayOf(NewFunction, FUNCTIONS_PER_MACHINE) };
export const MachineChange = object(machineFields);
export const NewMachine = object({ gymId: Id, ...machineFields }, { id: Id });

const scale = {
  tareRaw: within(integer, { min: -(2 ** 31), max: 2 ** 31 - 1 }),
  kgPerRaw: { ...number, exclusiveMinimum: 0, maximum: UPLOAD.loadKg.max },
  cmPerCount: within(number, CM_PER_COUNT),
};
const Direction = described({ ...integer, enum: [1, -1] }, '1 if counts rise as the load rises');

export const NewCalibration = object(scale, {
  direction: Direction,
  sensorName: described(orNull(Name), 'Only a tablet paired with this sensor uses the calibration'),
  updatedAt: Time,
});

export const Calibration = object({
  machineId: string,
  ...scale,
  direction: Direction,
  sensorName: orNull(string),
  updatedAt: Time,
  byTabletId: orNull(string),
});

const machineProperties = {
  id: string,
  gymId: string,
  gymName: string,
  name: string,
  functions: arrayOf(object(NewFunction.properties)),
  calibration: orNull(Calibration),
};
export const Machine = object(machineProperties);

export const MachineStatus = object({
  ...machineProperties,
  tablets: arrayOf(
    object({
      id: string,
      enrolledAt: Time,
      lastSeenAt: described(orNull(Time), 'To the minute'),
      queueLength: described(orNull(integer), 'Workouts waiting on the tablet, as it last said'),
      calibratedAt: orNull(Time),
    }),
  ),
});
