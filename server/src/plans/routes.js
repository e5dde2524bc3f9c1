import { mayFollow, noSuchExercise } from '../access.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { NotFound, refusal } from '../http/refusals.js';
import { Id, NoContent, object, pageOf, PageQuery, UserRef } from '../http/schemas.js';
import { listPlans } from './readPlans.js';
import { listRecords } from './readRecords.js';
import { NewPlan, PersonalRecords, Plan, PlanDeletion } from './schemas.js';
import { deletePlan, savePlan } from './writePlans.js';

const tags = ['Plans and records'];
const UserParams = object({ user: UserRef });
const ExerciseParams = object({ user: UserRef, machineId: Id, functionId: Id });
const PlanChanged = refusal({ conflict: 'The plan in force is not the one named by `replaces`' });

export async function planRoutes(app, { context }) {
  async function exerciseIn({ user, machineId, functionId }) {
    const person = await findUser(context, user);
    if (!person) throw noSuchExercise();
    return { userId: person.id, machineId, functionId };
  }

  const forFollower =
    (list) =>
    async ({ caller: { account }, params, query }) => {
      const person = await findUser(context, params.user);
      if (!person || !(await mayFollow(context, account.userId, person.id))) throw notFound('user');
      return list(context, account.userId, person.id, query);
    };

  app.put('/users/:user/plans/:machineId/:functionId', {
    config: { caller: 'account' },
    schema: {
      operationId: 'setPlan',
      tags,
      summary: 'Set the plan for one exercise, as the person or their trainer at that gym',
      params: ExerciseParams,
      body: NewPlan,
      response: { 200: Plan, 404: NotFound, 409: PlanChanged },
    },
    handler: async ({ caller, params, body }) =>
      savePlan(context, caller.account.userId, await exerciseIn(params), body),
  });

  app.delete('/users/:user/plans/:machineId/:functionId', {
    config: { caller: 'account' },
    schema: {
      operationId: 'deletePlan',
      tags,
      summary: 'Delete the plan for one exercise. Workouts keep the targets that they had',
      params: ExerciseParams,
      body: PlanDeletion,
      response: { 204: NoContent, 404: NotFound, 409: PlanChanged },
    },
    async handler({ caller, params, body }, reply) {
      await deletePlan(context, caller.account.userId, await exerciseIn(params), body);
      reply.code(204);
    },
  });

  app.get('/users/:user/plans', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listPlans',
      tags,
      summary: 'A person’s plans and how each last went, at the gyms where you read their sessions',
      params: UserParams,
      querystring: PageQuery,
      response: { 200: pageOf(Plan), 404: NotFound },
    },
    handler: forFollower(listPlans),
  });

  app.get('/users/:user/records', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listRecords',
      tags,
      summary: 'A person’s records on each exercise, at the gyms where you read their sessions',
      params: UserParams,
      querystring: PageQuery,
      response: { 200: pageOf(PersonalRecords), 404: NotFound },
    },
    handler: forFollower(listRecords),
  });
}
