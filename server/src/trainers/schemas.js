import { Person, personProperties } from '../accounts/schemas.js';
import {
  arrayOf,
  described,
  EXAMPLE_IDS,
  integer,
  named,
  object,
  oneOf,
  orNull,
  string,
  Time,
} from '../http/schemas.js';
import { SessionSummary } from '../sessions/schemas.js';
import { ABSENT_DAYS, RECENT_DAYS } from './overview.js';

const grant = {
  ...personProperties,
  grantedAt: Time,
  gyms: described(arrayOf(object({ id: string, name: string })), 'Where both are active'),
};
const exampleGrant = {
  grantedAt: '2026-02-20T17:45:10.000Z',
  gyms: [{ id: EXAMPLE_IDS.gym, name: 'Northside Strength' }],
};

export const GrantedTrainer = named('GrantedTrainer', object(grant), {
  id: EXAMPLE_IDS.user,
  loginId: 'tomas',
  name: 'Tomás Ferreira',
  ...exampleGrant,
});

export const Student = named(
  'Student',
  object({
    ...grant,
    lastSession: orNull(SessionSummary),
    recent: described(
      object({
        sessions: integer,
        reps: integer,
        plannedSessions: integer,
        metTargets: described(integer, 'How many of the planned sessions met every target'),
      }),
      `The last ${RECENT_DAYS} days`,
    ),
    flags: described(
      arrayOf(oneOf(['absent', 'missed_targets', 'new_record'])),
      `No session in ${ABSENT_DAYS} days; the newest planned session missed a target; ` +
        `a record in the last ${RECENT_DAYS} days`,
    ),
  }),
  {
    ...Person.example,
    ...exampleGrant,
    lastSession: SessionSummary.example,
    recent: { sessions: 3, reps: 72, plannedSessions: 2, metTargets: 1 },
    flags: ['new_record'],
  },
);
