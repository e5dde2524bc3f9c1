import { SIGN_UPS_PER_SOURCE } from '@gym-station/core/limits';
import { membershipsOf } from '../gyms/memberships.js';
import { NoContent, object } from '../http/schemas.js';
import { revokeAccountToken } from './accountTokens.js';
import { deleteAccount } from './deleteAccount.js';
import { Me, NewPassword, NewUser, TypedPassword } from './schemas.js';
import { verifyCredentials } from './signIn.js';
import { sourceOf, throttle } from './throttle.js';
import { createUser, findUser, setPassword } from './users.js';

const tags = ['Accounts'];

export async function accountRoutes(app, { context }) {
  app.post('/users', {
    config: { caller: 'anyone' },
    schema: { tags, summary: 'Create an account', body: NewUser, response: { 201: Me } },
    async handler(request, reply) {
      await throttle(context, ['sign-up', sourceOf(request)], SIGN_UPS_PER_SOURCE).spend();
      const user = await createUser(context, request.body);
      reply.code(201);
      return { ...user, memberships: [] };
    },
  });

  app.post('/auth/logout', {
    config: { caller: 'account' },
    schema: { tags, summary: 'Revoke the token that is sent', response: { 204: NoContent } },
    async handler({ caller }, reply) {
      await revokeAccountToken(context, caller.account.tokenHash);
      reply.code(204);
    },
  });

  app.get('/me', {
    config: { caller: 'account' },
    schema: { tags, summary: 'Your account and memberships', response: { 200: Me } },
    handler: async ({ caller: { account } }) => ({
      ...(await findUser(context, account.userId)),
      memberships: await membershipsOf(context, account.userId),
    }),
  });

  app.put('/me/password', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Change your password and sign out everywhere else',
      body: object({ currentPassword: TypedPassword, newPassword: NewPassword }),
      response: { 204: NoContent },
    },
    async handler({ caller: { account }, body }, reply) {
      const { loginId } = await findUser(context, account.userId);
      const current = { id: loginId, password: body.currentPassword };
      await verifyCredentials(context, current, account.tokenHash);
      await setPassword(context, account.userId, body.newPassword, account.tokenHash);
      reply.code(204);
    },
  });

  app.delete('/me', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Delete your account and its sessions',
      description: 'A gym’s only active admin gets 409 `last_admin`.',
      response: { 204: NoContent },
    },
    async handler({ caller }, reply) {
      await deleteAccount(context, caller.account.userId);
      reply.code(204);
    },
  });
}
