import { UPLOAD } from '@gym-station/core/limits';
import { answeringJson } from '../http/longRead.js';
import { NotFound, refusal } from '../http/refusals.js';
import {
  described,
  IdParams,
  NoContent,
  object,
  pageOf,
  PageQuery,
  pagingParameters,
} from '../http/schemas.js';
import { listChanges } from './changes.js';
import { eraseSession } from './erase.js';
import { listSessions, readSession } from './history.js';
import { Changes, Receipt, Session, sessionFilters, Upload } from './schemas.js';
import { createSessionStore } from './upload.js';

const tags = ['Sessions'];

export async function sessionRoutes(app, { context }) {
  const storeSession = createSessionStore(context);

  app.post('/sessions', {
    config: { caller: 'uploader' },
    bodyLimit: UPLOAD.bodyBytes,
    schema: {
      operationId: 'uploadSession',
      tags,
      summary: 'Upload a workout, as a tablet',
      description: 'It is the workout token’s user’s, or anonymous if no token is sent.',
      body: Upload,
      response: {
        200: described(Receipt, 'Already stored, or since deleted'),
        201: described(Receipt, 'Stored on disk'),
        403: refusal({ wrong_gym: 'The gym or machine is not this tablet’s gym’s' }),
        409: refusal({ conflict: 'A session with another owner or content has that id' }),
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
      operationId: 'listSessions',
      tags,
      summary: 'The sessions that you may read, newest first',
      description:
        'A page of very large sessions has fewer than `limit`, and a cursor to go on with.',
      querystring: object({}, { ...sessionFilters, ...pagingParameters }),
      response: { 200: pageOf(Session) },
    },
    handler: answeringJson(context, listSessions),
  });

  app.get('/sessions/changes', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listSessionChanges',
      tags,
      summary: 'New and deleted sessions since a cursor, oldest first',
      querystring: PageQuery,
      response: {
        200: Changes,
        410: refusal({ resync: 'What you may read has changed, so start without a cursor' }),
      },
    },
    handler: answeringJson(context, listChanges),
  });

  app.get('/sessions/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'getSession',
      tags,
      summary: 'One session',
      params: IdParams,
      response: { 200: Session, 404: NotFound },
    },
    handler: answeringJson(context, readSession),
  });

  app.delete('/sessions/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'deleteSession',
      tags,
      summary: 'Erase a session of your own, or as its gym’s admin an anonymous one',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound },
    },
    async handler({ caller, params }, reply) {
      await eraseSession(context, caller.account.userId, params.id);
      reply.code(204);
    },
  });
}
