import { requireRole, ROLES } from '../access.js';
import { Person } from '../accounts/schemas.js';
import { inTransaction } from '../database/transaction.js';
import { notFound } from '../http/errors.js';
import { Forbidden, NotFound } from '../http/refusals.js';
import {
  boolean,
  described,
  IdParams,
  NoContent,
  object,
  pageOf,
  PageQuery,
  pagingParameters,
} from '../http/schemas.js';
import { changeGym, findGymByCode } from './gyms.js';
import { findMember, listMembers, membershipIn } from './members.js';
import { removeMembership, saveMembership } from './memberships.js';
import {
  Gym,
  GymChange,
  GymLookup,
  LastAdmin,
  Member,
  MemberChange,
  MemberParams,
  Role,
  Search,
} from './schemas.js';

const tags = ['Gyms'];
const memberFilters = {
  q: Search,
  role: Role,
  active: described(boolean, 'Whether the membership is active and has not ended'),
  pending: boolean,
};

export async function gymRoutes(app, { context }) {
  app.post('/gyms/lookup', {
    config: { caller: 'anyone' },
    schema: {
      operationId: 'findGym',
      tags,
      summary: 'Find a gym by its code',
      body: GymLookup,
      response: { 200: Gym, 404: NotFound },
    },
    async handler({ body }) {
      const gym = await findGymByCode(context, body.code);
      if (!gym) throw notFound('gym');
      return gym;
    },
  });

  app.patch('/gyms/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'changeGym',
      tags,
      summary: 'Change a gym’s name, time zone, language or weight unit, as an admin',
      description: 'Past workouts, daily totals and end dates all follow a new time zone.',
      params: IdParams,
      body: GymChange,
      response: { 200: Gym, 403: Forbidden },
    },
    async handler({ caller, params, body }) {
      await requireRole(context, caller, params.id, ['admin']);
      return changeGym(context, params.id, body);
    },
  });

  app.get('/gyms/:id/members', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listMembers',
      tags,
      summary: 'A gym’s members, for its admins',
      params: IdParams,
      querystring: object({}, { ...memberFilters, ...pagingParameters }),
      response: { 200: pageOf(Member), 403: Forbidden },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ['admin']);
      return listMembers(context, caller.account.userId, params.id, query);
    },
  });

  app.put('/gyms/:id/members/:user', {
    config: { caller: 'account' },
    schema: {
      operationId: 'setMember',
      tags,
      summary: 'Add or change a member, as an admin',
      description:
        'Someone new is an active student unless the body says otherwise. They have the role’s ' +
        'rights at once, but are `pending`, with no `name`, until they accept or train there.',
      params: MemberParams,
      body: MemberChange,
      response: { 200: Member, 403: Forbidden, 404: NotFound, 409: LastAdmin },
    },
    async handler(request) {
      const key = await membershipIn(context, request);
      return inTransaction(context, async (transaction) => {
        await saveMembership(transaction, { ...key, ...request.body, pending: true });
        return findMember(transaction, key);
      });
    },
  });

  app.delete('/gyms/:id/members/:user', {
    config: { caller: 'account' },
    schema: {
      operationId: 'removeMember',
      tags,
      summary: 'Remove a member and their roster entry, as an admin. They keep their history',
      params: MemberParams,
      response: { 204: NoContent, 403: Forbidden, 404: NotFound, 409: LastAdmin },
    },
    async handler(request, reply) {
      await removeMembership(context, await membershipIn(context, request));
      reply.code(204);
    },
  });

  app.get('/gyms/:id/trainers', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listGymTrainers',
      tags,
      summary: 'A gym’s active trainers, for its members to choose from',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(Person), 403: Forbidden },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ROLES);
      return listMembers(context, caller.account.userId, params.id, {
        ...query,
        role: 'trainer',
        active: true,
      });
    },
  });
}
