import { personProperties, preferences, Visitor } from '../accounts/schemas.js';
import { Membership } from '../gyms/schemas.js';
import { arrayOf, Name, named, object, orNull, string, Time } from '../http/schemas.js';
import { EarlierPlan, PersonalRecords, Plan } from '../plans/schemas.js';
import { Session } from '../sessions/schemas.js';

export const Account = named(
  'Account',
  object({ ...Visitor.properties, email: orNull(string), memberships: arrayOf(Membership) }),
  { ...Visitor.example, email: 'ana@example.com', memberships: [Membership.example] },
);

export const AccountChange = named('AccountChange', object({}, { name: Name, ...preferences }), {
  language: 'pt',
  weightUnit: 'lb',
});

const Grants = arrayOf(object({ ...personProperties, grantedAt: Time }));

export const ExportWithoutSessions = object({
  exportedAt: Time,
  account: Account,
  accountCreatedAt: Time,
  rosterEntries: arrayOf(object({ gymId: string, externalId: string, name: string })),
  trainers: Grants,
  students: Grants,
  plans: arrayOf(Plan),
  earlierPlans: arrayOf(EarlierPlan),
  records: arrayOf(PersonalRecords),
});

export const AccountExport = named(
  'AccountExport',
  object({ ...ExportWithoutSessions.properties, sessions: arrayOf(Session) }),
  {
    exportedAt: '2026-03-02T08:00:00.000Z',
    account: Account.example,
    accountCreatedAt: Membership.example.joinedAt,
    rosterEntries: [{ gymId: Membership.example.gymId, externalId: '00417', name: 'Ana Souza' }],
    trainers: [],
    students: [],
    plans: [Plan.example],
    earlierPlans: [],
    records: [PersonalRecords.example],
    sessions: [Session.example],
  },
);
