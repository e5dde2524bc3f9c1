import { preferences, Visitor } from '../accounts/schemas.js';
import { Membership } from '../gyms/schemas.js';
import { arrayOf, Name, named, object, orNull, string } from '../http/schemas.js';

export const Account = named(
  'Account',
  object({ ...Visitor.properties, email: orNull(string), memberships: arrayOf(Membership) }),
  { ...Visitor.example, email: 'ana@example.com', memberships: [Membership.example] },
);

export const AccountChange = named('AccountChange', object({}, { name: Name, ...preferences }), {
  language: 'pt',
  weightUnit: 'lb',
});
