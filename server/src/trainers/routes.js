import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { answeringJson } from '../http/longRead.js';
import { Forbidden, NotFound } from '../http/refusals.js';
import { NoContent, object, pageOf, PageQuery, UserRef } from '../http/schemas.js';
import { listStudents } from './overview.js';
import { GrantedTrainer, Student } from './schemas.js';
import { giveUpAccess, grantAccess, listTrainers, withdrawAccess } from './trainers.js';

const tags = ['Trainers'];
const UserParams = object({ user: UserRef });

export async function trainerRoutes(app, { context }) {
  async function idIn(params, role) {
    const user = await findUser(context, params.user);
    if (!user) throw notFound(role);
    return user.id;
  }

  app.get('/me/trainers', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listMyTrainers',
      tags,
      summary: 'The trainers to whom you granted access',
      querystring: PageQuery,
      response: { 200: pageOf(GrantedTrainer) },
    },
    handler: ({ caller, query }) => listTrainers(context, caller.account.userId, query),
  });

  app.put('/me/trainers/:user', {
    config: { caller: 'account' },
    schema: {
      operationId: 'grantTrainer',
      tags,
      summary: 'Let a trainer read your sessions at the gyms that you share',
      params: UserParams,
      response: { 200: GrantedTrainer, 404: NotFound },
    },
    handler: async ({ caller, params }) =>
      grantAccess(context, caller.account.userId, await idIn(params, 'trainer')),
  });

  app.delete('/me/trainers/:user', {
    config: { caller: 'account' },
    schema: {
      operationId: 'withdrawTrainer',
      tags,
      summary: 'Withdraw a trainer’s access',
      params: UserParams,
      response: { 204: NoContent, 404: NotFound },
    },
    async handler({ caller, params }, reply) {
      await withdrawAccess(context, caller.account.userId, await idIn(params, 'trainer'));
      reply.code(204);
    },
  });

  app.get('/me/students', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listStudents',
      tags,
      summary: 'Your students at all gyms and how their week went, as a trainer',
      querystring: PageQuery,
      response: { 200: pageOf(Student), 403: Forbidden },
    },
    handler: answeringJson(context, listStudents),
  });

  app.delete('/me/students/:user', {
    config: { caller: 'account' },
    schema: {
      operationId: 'releaseStudent',
      tags,
      summary: 'Give up your access to a student. Their plans stay with them',
      params: UserParams,
      response: { 204: NoContent, 404: NotFound },
    },
    async handler({ caller, params }, reply) {
      await giveUpAccess(context, caller.account.userId, await idIn(params, 'student'));
      reply.code(204);
    },
  });
}
