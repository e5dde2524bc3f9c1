import {
  IdParams,
  NoContent,
  object,
  pageOf,
  PageQuery,
  pagingParameters,
  described,
  string,
} from '../http/schemas.js';
import { listChanges } from './changes.js';
import { eraseOwnSession } from './erase.js';
import { listSessions, readSession } from './history.js';
import { Changes, Session, sessionFilters, Upload } from './schemas.js';
import { createSessionStore } from './upload.js';

const tags = ['Sessions'];
const Receipt = object({ id: string });

/** For a handler that gives finished JSON text. The response schema then only describes it. */
const answeringJson = (handler) => (request, reply) => {
  reply.type('application/json');
  return handler(request);
};

export async function sessionRoutes(app, { context }) {
  const storeSession = createSessionStore(context);

  app.post('/sessions', {
    config: { caller: 'uploader' },
    schema: {
      tags,
      summary: 'Upload a workout, as a tablet',
      description:
        'It is the workout token’s user’s, or anonymous if no token is sent. ' +
        'Another owner or content under a known id is 409.',
      body: Upload,
      response: {
        200: described(Receipt, 'Already stored, or since deleted'),
        201: described(Receipt, 'Stored on disk'),
      },
    },
    async handler({ caller, body }, reply) {
      const isNew = await storeSession(caller, body);
      reply.code(isNew ? 201 : 200);
      return { id: body.id };
    },
  });

  app.get('/sessions', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'The sessions that you may read, newest first',
      querystring: object({}, { ...sessionFilters, ...pagingParameters }),
      response: { 200: pageOf(Session) },
    },
    handler: answeringJson(({ caller, query }) =>
      listSessions(context, caller.account.userId, query),
    ),
  });

  app.get('/sessions/changes', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'New and deleted sessions since a cursor, oldest first',
      description: 'Once what you may read changes, an older cursor is 410 `resync`.',
      querystring: PageQuery,
      response: { 200: Changes },
    },
    handler: answeringJson(({ caller, query }) =>
      listChanges(context, caller.account.userId, query),
    ),
  });

  app.get('/sessions/:id', {
    config: { caller: 'account' },
    schema: { tags, summary: 'One session', params: IdParams, response: { 200: Session } },
    handler: answeringJson(({ caller, params }) =>
      readSession(context, caller.account.userId, params.id),
    ),
  });

  app.delete('/sessions/:id', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Erase one of your own sessions',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler({ caller, params }, reply) {
      await eraseOwnSession(context, params.id, caller.account.userId);
      reply.code(204);
    },
  });
}
