import { answeringJson } from '../http/longRead.js';
import { Forbidden, NotFound } from '../http/refusals.js';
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
      operationId: 'getProgress',
      tags,
      summary: 'A person’s training by day or week, muscle group and function',
      description: 'Counts only the sessions that you may read.',
      params: object({ user: UserRef }),
      querystring: object({}, { by, ...workoutFilters }),
      response: { 200: Progress, 404: NotFound },
    },
    handler: answeringJson(context, readProgress),
  });

  app.get('/gyms/:id/usage', {
    config: { caller: 'account' },
    schema: {
      operationId: 'getUsage',
      tags,
      summary: 'A gym’s use by machine, day and hour, for its instructors and admins',
      params: IdParams,
      querystring: object({}, periodFilters),
      response: { 200: Usage, 403: Forbidden },
    },
    handler: answeringJson(context, readUsage),
  });
}
