import { personProperties } from '../accounts/schemas.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import {
  arrayOf,
  described,
  NoContent,
  object,
  orNull,
  pageOf,
  PageQuery,
  string,
  Time,
  UserRef,
} from '../http/schemas.js';
import { SessionSummary } from '../sessions/schemas.js';
import { listStudents } from './roster.js';
import { grantAccess, listTrainers, withdrawAccess } from './trainers.js';

const tags = ['Trainers'];
const UserParams = object({ user: UserRef });

const grant = {
  ...personProperties,
  grantedAt: Time,
  gyms: described(arrayOf(object({ id: string, name: string })), 'Where both are active'),
};
const Trainer = object(grant);
const Student = object({ ...grant, lastSession: orNull(SessionSummary) });

export async function trainerRoutes(app, { context }) {
  async function trainerIdIn(params) {
    const user = await findUser(context, params.user);
    if (!user) throw notFound('trainer');
    return user.id;
  }

  app.get('/me/trainers', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'The trainers to whom you granted access',
      querystring: PageQuery,
      response: { 200: pageOf(Trainer) },
    },
    handler: ({ caller, query }) => listTrainers(context, caller.account.userId, query),
  });

  app.put('/me/trainers/:user', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Let a trainer read your sessions at the gyms that you share',
      params: UserParams,
      response: { 200: Trainer },
    },
    handler: async ({ caller, params }) =>
      grantAccess(context, caller.account.userId, await trainerIdIn(params)),
  });

  app.delete('/me/trainers/:user', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Withdraw a trainer’s access',
      params: UserParams,
      response: { 204: NoContent },
    },
    async handler({ caller, params }, reply) {
      await withdrawAccess(context, caller.account.userId, await trainerIdIn(params));
      reply.code(204);
    },
  });

  app.get('/me/students', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Your students at all gyms, as a trainer',
      querystring: PageQuery,
      response: { 200: pageOf(Student) },
    },
    handler: ({ caller, query }) => listStudents(context, caller.account.userId, query),
  });
}
