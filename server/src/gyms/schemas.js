import { GYM_CODE_LENGTH, NAME_LENGTH } from '@gym-station/core/limits';
import { ROLES } from '../access.js';
import { Email, Language, Person, personProperties, WeightUnit } from '../accounts/schemas.js';
import { refusal } from '../http/refusals.js';
import {
  boolean,
  Day,
  described,
  EXAMPLE_IDS,
  Id,
  Name,
  named,
  object,
  oneOf,
  orNull,
  string,
  text,
  Time,
  trimmed,
  UserRef,
} from '../http/schemas.js';

const TimeZone = described(Name, 'An IANA name. It decides the gym’s days');

const settings = { name: Name, timeZone: TimeZone, language: Language, weightUnit: WeightUnit };

export const NewGym = object({
  ...settings,
  code: trimmed(text(GYM_CODE_LENGTH)),
  adminEmail: Email,
});

export const Gym = named('Gym', object({ id: string, code: string, ...settings }), {
  id: EXAMPLE_IDS.gym,
  code: 'NORTH',
  name: 'Northside Strength',
  timeZone: 'Europe/Lisbon',
  language: 'en',
  weightUnit: 'kg',
});

export const GymLookup = named('GymLookup', object({ code: Name }), { code: 'NORTH' });
export const GymChange = named('GymChange', object({}, settings), { weightUnit: 'lb' });

export const Role = oneOf(ROLES);

/** What a gym decides about a membership. */
export const terms = {
  role: Role,
  active: boolean,
  endsOn: described(orNull(Day), 'The membership’s last day, in the gym’s time zone'),
};

const standing = {
  ...terms,
  ended: described(boolean, 'Past `endsOn`. Like `active: false`, it takes away the role’s rights'),
  pending: described(boolean, 'Added by the gym, and not yet accepted by the person'),
  joinedAt: Time,
};
const EXAMPLE_STANDING = {
  role: 'student',
  active: true,
  endsOn: '2031-12-31',
  ended: false,
  pending: false,
  joinedAt: '2026-03-01T09:12:44.000Z',
};

/** A membership as the gym sees it. */
export const Member = named(
  'Member',
  object({
    ...personProperties,
    userId: string,
    gymId: string,
    externalId: described(orNull(string), 'Of the roster entry that the person claimed'),
    ...standing,
  }),
  {
    ...Person.example,
    userId: EXAMPLE_IDS.user,
    gymId: EXAMPLE_IDS.gym,
    externalId: '00417',
    ...EXAMPLE_STANDING,
  },
);

export const MemberParams = object({ id: Id, user: UserRef });

export const MemberChange = named('MemberChange', object({}, terms), {
  role: 'trainer',
  endsOn: '2031-12-31',
});

/** A membership as the person sees it. */
export const Membership = named(
  'Membership',
  object({ gymId: string, gymName: string, gymCode: string, timeZone: string, ...standing }),
  {
    gymId: EXAMPLE_IDS.gym,
    gymName: Gym.example.name,
    gymCode: Gym.example.code,
    timeZone: Gym.example.timeZone,
    ...EXAMPLE_STANDING,
  },
);

export const Search = described(
  trimmed(text({ min: 0, max: NAME_LENGTH.max })),
  'Part of a name or ID. Case and accents are ignored',
);

export const LastAdmin = refusal({
  last_admin: 'A gym would have no active admin who has accepted and has no end date',
});
