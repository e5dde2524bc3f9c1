import { refusal } from '../http/refusals.js';
import {
  boolean,
  described,
  EXAMPLE_IDS,
  Id,
  integer,
  named,
  object,
  oneOf,
  orNull,
  string,
  Time,
} from '../http/schemas.js';
import { tabletLoginProperties } from '../logins/schemas.js';

export const Expired = refusal({ challenge_expired: 'The code has expired, or was used' });

export const NewChallenge = named(
  'NewChallenge',
  object(
    { tabletId: Id },
    {
      reportsOpening: described(
        boolean,
        'The tablet will say when the visit has begun. Otherwise, reading the login counts as that',
      ),
    },
  ),
  { tabletId: EXAMPLE_IDS.tablet, reportsOpening: true },
);

export const Scan = named('Scan', object({ nonce: Id }), { nonce: 'q3VxY0m8Rk2bT7nLw5sZ1g' });

export const Challenge = named(
  'Challenge',
  object({ id: string, nonce: string, expiresAt: Time }),
  {
    id: '0a6f3d58-8c21-4e97-b4d3-72e9f1c5a860',
    ...Scan.example,
    expiresAt: '2026-03-01T18:31:15Z',
  },
);

const place = { gymId: string, gymName: string, machineName: string };
const examplePlace = {
  gymId: EXAMPLE_IDS.gym,
  gymName: 'Northside Strength',
  machineName: 'Press 01',
};

export const ChallengePreview = named('ChallengePreview', object({ ...place, expiresAt: Time }), {
  ...examplePlace,
  expiresAt: '2026-03-01T18:33:15Z',
});

export const Confirmation = named(
  'Confirmation',
  object({ status: oneOf(['confirmed']), userId: string, ...place }),
  { status: 'confirmed', userId: EXAMPLE_IDS.user, ...examplePlace },
);

const OUTCOMES = {
  unconfirmed: 'no confirmation has arrived',
  waiting: 'ask again',
  opened: 'the visit began',
  withdrawn: 'the tablet did not take it, as when someone else had begun',
  missed: 'the tablet never asked, and now cannot',
  unknown: 'the tablet asked, and has said nothing since',
};

export const ChallengeOutcome = named(
  'ChallengeOutcome',
  object({
    outcome: described(
      oneOf(Object.keys(OUTCOMES)),
      Object.entries(OUTCOMES)
        .map(([outcome, meaning]) => `\`${outcome}\`: ${meaning}.`)
        .join(' '),
    ),
  }),
  { outcome: 'opened' },
);

export const ChallengeStatus = named(
  'ChallengeStatus',
  object(
    { status: oneOf(['pending', 'confirmed']), userId: orNull(string) },
    {
      expiresInMs: described(integer, 'An answer that took longer than this must open no visit'),
      ...tabletLoginProperties,
    },
  ),
  { status: 'pending', userId: null },
);
