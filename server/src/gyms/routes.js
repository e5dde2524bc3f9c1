import { requireRole, ROLES } from '../access.js';
import { Person } from '../accounts/schemas.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import {
  boolean,
  Id,
  IdParams,
  Name,
  object,
  pageOf,
  PageQuery,
  pagingParameters,
  UserRef,
} from '../http/schemas.js';
import { findGymByCode } from './gyms.js';
import { changeMembership, listMembers } from './memberships.js';
import { Role } from './roles.js';
import { Gym, Member } from './schemas.js';

const tags = ['Gyms'];
const membershipFields = { role: Role, active: boolean };

export async function gymRoutes(app, { context }) {
  app.post('/gyms/lookup', {
    config: { caller: 'anyone' },
    schema: {
      tags,
      summary: 'Find a gym by its code',
      body: object({ code: Name }),
      response: { 200: Gym },
    },
    async handler({ body }) {
      const gym = await findGymByCode(context, body.code);
      if (!gym) throw notFound('gym');
      return gym;
    },
  });

  app.get('/gyms/:id/members', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'A gym’s members, for its admins',
      params: IdParams,
      querystring: object({}, { ...membershipFields, ...pagingParameters }),
      response: { 200: pageOf(Member) },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ['admin']);
      return listMembers(context, params.id, query);
    },
  });

  app.put('/gyms/:id/members/:user', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Add or change a member, as an admin',
      description:
        'A new member is an active student unless the body says otherwise. ' +
        'A change that leaves no active admin is 409 `last_admin`.',
      params: object({ id: Id, user: UserRef }),
      body: object({}, membershipFields),
      response: { 200: Member },
    },
    async handler({ caller, params, body }) {
      await requireRole(context, caller, params.id, ['admin']);
      const user = await findUser(context, params.user);
      if (!user) throw notFound('user');
      return changeMembership(context, { ...body, gymId: params.id, userId: user.id });
    },
  });

  app.get('/gyms/:id/trainers', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'A gym’s active trainers, for its members to choose from',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(Person) },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ROLES);
      return listMembers(context, params.id, { ...query, role: 'trainer', active: true });
    },
  });
}
