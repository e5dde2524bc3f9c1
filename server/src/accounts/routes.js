import { refusal, TooManyAttempts } from '../http/refusals.js';
import { NoContent } from '../http/schemas.js';
import { revokeAccountToken } from './accountTokens.js';
import { PasswordChange } from './schemas.js';
import { verifyCredentials } from './signIn.js';
import { findUser, setPassword } from './users.js';

const tags = ['Accounts'];

export async function accountRoutes(app, { context }) {
  app.post('/auth/logout', {
    config: { caller: 'account' },
    schema: {
      operationId: 'logOut',
      tags,
      summary: 'Revoke the token that is sent',
      response: { 204: NoContent },
    },
    async handler({ caller }, reply) {
      await revokeAccountToken(context, caller.account.tokenHash);
      reply.code(204);
    },
  });

  app.put('/me/password', {
    config: { caller: 'account' },
    schema: {
      operationId: 'changePassword',
      tags,
      summary: 'Change your password and sign out everywhere else',
      body: PasswordChange,
      response: {
        204: NoContent,
        401: refusal({ invalid_credentials: 'The current password is wrong' }),
        429: TooManyAttempts,
      },
    },
    async handler({ caller: { account }, body }, reply) {
      const { loginId } = await findUser(context, account.userId);
      const current = { id: loginId, password: body.currentPassword };
      await verifyCredentials(context, current, account.tokenHash);
      await setPassword(context, account.userId, body.newPassword, account.tokenHash);
      reply.code(204);
    },
  });
}
