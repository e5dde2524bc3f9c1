// "Here" is the gym that everything in the table belongs to. The owner is a student there.
const PENDING = ['pendingStudent', 'pendingAdmin'];
export const ACTIVE_HERE = [
  'owner',
  'student',
  'coach',
  'trainer',
  'instructor',
  'admin',
  ...PENDING,
];
const LAPSED = ['lapsedStudent', 'lapsedCoach', 'lapsedInstructor', 'lapsedAdmin'];
const ENDED = ['endedCoach', 'endedAdmin'];
const ELSEWHERE = ['otherStudent', 'otherTrainer', 'otherInstructor', 'otherAdmin'];
export const MEMBERS_HERE = [...ACTIVE_HERE, ...LAPSED, ...ENDED];
export const ACCOUNTS = [...MEMBERS_HERE, ...ELSEWHERE, 'stranger'];

export const OWN_TABLET = ['tablet', 'tabletWithWorkoutToken'];
export const TABLETS_HERE = [...OWN_TABLET, 'neighbourTablet'];
export const TABLETS = [...TABLETS_HERE, 'otherTablet'];

export const GYM_KEYS = ['gymKey', 'otherGymKey'];

const UNKNOWN = ['nobody', 'signedOut', 'revokedGymKey', 'revokedTablet', 'workoutTokenAlone'];
export const EVERYONE = [...ACCOUNTS, ...TABLETS, ...GYM_KEYS, ...UNKNOWN];

export const STAFF = ['instructor', 'admin'];
export const READERS = ['owner', 'coach', ...STAFF];

/** Callers who must be treated as another is, on every route, so no rule needs to name them. */
const TREATED_AS = {
  pendingStudent: 'student',
  pendingAdmin: 'admin',
  endedCoach: 'lapsedCoach',
  endedAdmin: 'lapsedAdmin',
};

/**
 * Callers of the `known` kinds who are not `allowed` get `refusal`. All others get 401.
 * `request` gives a fresh `{ params, body }` that an allowed caller would succeed with.
 */
export const only = (allowed, refusal, known, request) => ({
  allowed: EVERYONE.filter((name) => allowed.includes(TREATED_AS[name] ?? name)),
  refusal,
  known,
  request,
});

export const open = (request) => only(EVERYONE, null, EVERYONE, request);
export const accounts = (request) => only(ACCOUNTS, null, ACCOUNTS, request);
export const gymRoute = (allowed, request) => only(allowed, 403, ACCOUNTS, request);
