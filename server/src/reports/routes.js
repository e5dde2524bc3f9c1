import { mayFollow, requireRole, STAFF_ROLES } from '../access.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { IdParams, object, oneOf, UserRef } from '../http/schemas.js';
import { periodFilters, workoutFilters } from '../sessions/schemas.js';
import { readProgress } from './progress.js';
import { Progress, Usage } from './schemas.js';
import { readUsage } from './usage.js';

const tags = ['Reports'];
const by = { ...oneOf(['day', 'week']), default: 'day' };

export async function reportRoutes(app, { context }) {
  app.get('/users/:user/progress', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'A person’s training by day or week, muscle group and function',
      description: 'Counts only the sessions that you may read.',
      params: object({ user: UserRef }),
      querystring: object({}, { by, ...workoutFilters }),
      response: { 200: Progress },
    },
    async handler({ caller: { account }, params, query }) {
      const user = await findUser(context, params.user);
      if (!user || !(await mayFollow(context, account.userId, user.id))) throw notFound('user');
      return readProgress(context, account.userId, { ...query, userId: user.id });
    },
  });

  app.get('/gyms/:id/usage', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'A gym’s use by machine, day and hour, for its instructors and admins',
      params: IdParams,
      querystring: object({}, periodFilters),
      response: { 200: Usage },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, STAFF_ROLES);
      return readUsage(context, { ...query, gymId: params.id });
    },
  });
}
