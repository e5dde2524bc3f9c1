import { SET_KINDS } from '@gym-station/core/limits';
import { DeviceKey, Visitor } from '../accounts/schemas.js';
import {
  arrayOf,
  described,
  EXAMPLE_IDS,
  integer,
  named,
  number,
  object,
  oneOf,
  string,
  Time,
} from '../http/schemas.js';
import { coachingProperties } from '../plans/schemas.js';

const LastSet = named(
  'LastSet',
  object({
    kind: oneOf(SET_KINDS),
    reps: integer,
    loadKg: described(number, '0 if it is unknown'),
    restS: integer,
  }),
  { kind: 'work', reps: 10, loadKg: 40, restS: 60 },
);

const LastSession = named(
  'LastSession',
  object({
    id: string,
    functionId: string,
    startedAt: Time,
    targetSets: integer,
    targetReps: integer,
    restS: integer,
    loadKg: described(number, 'Of the last set'),
    totalSets: integer,
    totalReps: integer,
    avgRangeCm: number,
    totalWorkJ: number,
    sets: arrayOf(LastSet),
  }),
  {
    id: EXAMPLE_IDS.session,
    functionId: EXAMPLE_IDS.function,
    startedAt: '2026-02-26T18:30:00Z',
    targetSets: 1,
    targetReps: 10,
    restS: 60,
    loadKg: 40,
    totalSets: 1,
    totalReps: 10,
    avgRangeCm: 30,
    totalWorkJ: 1177.2,
    sets: [LastSet.example],
  },
);

const onMachineProperties = {
  lastSessions: described(
    arrayOf(LastSession),
    'The user’s last session on each of the machine’s functions, less its unconfirmed sets',
  ),
  ...coachingProperties,
};

export const tabletLoginProperties = { token: string, user: Visitor, ...onMachineProperties };

export const LoginAnswer = named(
  'LoginAnswer',
  object({ token: string, user: Visitor }, { deviceKey: DeviceKey, ...onMachineProperties }),
  { token: 'an-account-token', user: Visitor.example, deviceKey: 'a-device-key' },
);
