import { Readable } from 'node:stream';
import { NewUser } from '../accounts/schemas.js';
import { sourceOf } from '../accounts/throttle.js';
import { acceptMembership, membershipsOf, removeMembership } from '../gyms/memberships.js';
import { LastAdmin, Membership } from '../gyms/schemas.js';
import { notFound } from '../http/errors.js';
import { NotFound, refusal, TooManyAttempts } from '../http/refusals.js';
import { IdParams, NoContent, object, oneOf, string } from '../http/schemas.js';
import { changeAccount, readAccount, signUp } from './account.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAsCsv, exportAsJson } from './export.js';
import { Account, AccountChange, AccountExport, ExportWithoutSessions } from './schemas.js';

const tags = ['Accounts'];
const EXPORTS = {
  json: { type: 'application/json', write: exportAsJson },
  csv: { type: 'text/csv', write: exportAsCsv },
};

export async function meRoutes(app, { context }) {
  app.post('/users', {
    config: { caller: 'anyone' },
    schema: {
      operationId: 'createAccount',
      tags,
      summary: 'Create an account',
      body: NewUser,
      response: {
        201: Account,
        409: refusal({
          login_id_taken: 'That login ID, or one that looks like it, is in use',
          email_taken: 'That email has an account',
        }),
        429: TooManyAttempts,
      },
    },
    async handler(request, reply) {
      const user = await signUp(context, request.body, sourceOf(request));
      reply.code(201);
      return { ...user, memberships: [] };
    },
  });

  app.get('/me', {
    config: { caller: 'account' },
    schema: {
      operationId: 'getAccount',
      tags,
      summary: 'Your account and memberships',
      response: { 200: Account },
    },
    handler: ({ caller }) => readAccount(context, caller.account.userId),
  });

  app.patch('/me', {
    config: { caller: 'account' },
    schema: {
      operationId: 'changeAccount',
      tags,
      summary: 'Change your name, language or weight unit',
      body: AccountChange,
      response: { 200: Account },
    },
    handler: ({ caller, body }) => changeAccount(context, caller.account.userId, body),
  });

  app.delete('/me', {
    config: { caller: 'account' },
    schema: {
      operationId: 'deleteAccount',
      tags,
      summary: 'Delete your account and all that is held about you',
      response: { 204: NoContent, 409: LastAdmin },
    },
    async handler({ caller }, reply) {
      await deleteAccount(context, caller.account.userId);
      reply.code(204);
    },
  });

  app.get('/me/export', {
    config: { caller: 'account' },
    exposeHeadRoute: false, // HEAD would read the whole history, to send none of it.
    schema: {
      operationId: 'exportAccount',
      tags,
      summary: 'Download all that is held about you, or your sets as a spreadsheet',
      querystring: object({}, { format: { ...oneOf(Object.keys(EXPORTS)), default: 'json' } }),
      response: {
        200: {
          description: 'It is streamed, so a failure part-way breaks the connection.',
          content: {
            'application/json': { schema: AccountExport },
            'text/csv': { schema: string, example: 'session_id,day,started_at,gym,machine,…' },
          },
        },
      },
    },
    async handler({ caller, query: { format } }, reply) {
      const { type, write } = EXPORTS[format];
      const serialize = reply.compileSerializationSchema(ExportWithoutSessions);
      reply.type(`${type}; charset=utf-8`);
      reply.header('content-disposition', `attachment; filename="gym-station.${format}"`);
      return Readable.from(write(context, caller.account.userId, serialize), { objectMode: false });
    },
  });

  app.put('/me/gyms/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'acceptMembership',
      tags,
      summary: 'Accept a gym that has added you, which shows it your name',
      description: 'A login on one of the gym’s tablets does the same.',
      params: IdParams,
      response: { 200: Membership, 404: NotFound },
    },
    async handler({ caller: { account }, params }) {
      await acceptMembership(context, { userId: account.userId, gymId: params.id });
      const memberships = await membershipsOf(context, account.userId);
      const membership = memberships.find(({ gymId }) => gymId === params.id);
      if (!membership) throw notFound('membership');
      return membership;
    },
  });

  app.delete('/me/gyms/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'leaveGym',
      tags,
      summary: 'Leave a gym, or turn it down. You keep your history',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound, 409: LastAdmin },
    },
    async handler({ caller, params }, reply) {
      await removeMembership(context, { userId: caller.account.userId, gymId: params.id });
      reply.code(204);
    },
  });
}
