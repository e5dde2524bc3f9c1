import { ROSTER_ENTRIES_PER_CALL } from '@gym-station/core/limits';
import { Code, DeviceKey, LoginId, NewPassword, Visitor } from '../accounts/schemas.js';
import { Gym, terms } from '../gyms/schemas.js';
import {
  arrayOf,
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
  Time,
  trimmed,
} from '../http/schemas.js';

export const ExternalId = described(trimmed(Id), 'The gym’s own ID for the person');

const JoinCode = described(string, 'Shown only this once. It works once, for 30 days');
const EXAMPLE_ENTRY = { externalId: '00417', name: 'Ana Souza', endsOn: '2031-12-31' };

export const RosterEntry = named(
  'RosterEntry',
  object({
    externalId: ExternalId,
    name: string,
    ...terms,
    userId: described(orNull(string), 'Null until someone claims the entry with its join code'),
  }),
  { ...EXAMPLE_ENTRY, role: 'student', active: true, userId: EXAMPLE_IDS.user },
);

export const RosterEntryChange = named(
  'RosterEntryChange',
  object(
    { externalId: ExternalId },
    {
      name: described(Name, 'Required for a new entry'),
      ...terms,
      userId: described(orNull(Id), 'Ignored, so that a listed entry can be sent back'),
    },
  ),
  EXAMPLE_ENTRY,
);

const changeOf = (entry) =>
  object(
    { members: arrayOf(entry, ROSTER_ENTRIES_PER_CALL) },
    { dryRun: described(boolean, 'Check and count, but store nothing and give no codes') },
  );

export const RosterChange = named('RosterChange', changeOf(RosterEntryChange), {
  members: [EXAMPLE_ENTRY],
});
export const RosterChangeOfAnyEntries = changeOf({});

export const RosterOutcome = named(
  'RosterOutcome',
  object({
    created: integer,
    updated: integer,
    unchanged: integer,
    items: described(
      arrayOf(object({ externalId: string, joinCode: JoinCode })),
      'One for each new entry',
    ),
  }),
  {
    created: 1,
    updated: 0,
    unchanged: 0,
    items: [{ externalId: '00417', joinCode: Code.example }],
  },
);

export const NewJoinCode = named('NewJoinCode', object({ joinCode: JoinCode }), {
  joinCode: Code.example,
});

export const Claim = named(
  'Claim',
  object({ code: Code }, { loginId: LoginId, password: NewPassword }),
  { code: Code.example, loginId: 'ana', password: 'her own secret' },
);

export const Joined = named(
  'Joined',
  object(
    { user: Visitor, gym: Gym },
    { token: described(string, 'An account token, if the account is new'), deviceKey: DeviceKey },
  ),
  { user: Visitor.example, gym: Gym.example },
);

const keyProperties = { id: string, name: string, createdAt: Time };

export const GymKey = named('GymKey', object(keyProperties), {
  id: '0a6d3c81-4be7-4f29-9c50-7e2b8f1a6d43',
  name: 'Billing',
  createdAt: '2026-03-01T09:12:44.000Z',
});

export const NewGymKey = named('NewGymKey', object({ name: Name }), { name: 'Billing' });

export const IssuedGymKey = named(
  'IssuedGymKey',
  object({ ...keyProperties, token: described(string, 'Shown only this once') }),
  { ...GymKey.example, token: 'the-key-to-send-as-a-bearer-token' },
);
