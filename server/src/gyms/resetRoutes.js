import { tryCode } from '../accounts/codes.js';
import { Code, CodeExpired, DeviceKey, NewPassword, Visitor } from '../accounts/schemas.js';
import { sourceOf } from '../accounts/throttle.js';
import { NotFound, refusal, TooManyAttempts } from '../http/refusals.js';
import { named, object, string, Time } from '../http/schemas.js';
import { membershipIn } from './members.js';
import { issueResetCode, resetPassword } from './resetCodes.js';
import { MemberParams } from './schemas.js';

const ResetCode = named('ResetCode', object({ code: string, expiresAt: Time }), {
  code: Code.example,
  expiresAt: '2026-03-01T10:12:44.000Z',
});

const PasswordReset = named('PasswordReset', object({ code: Code, password: NewPassword }), {
  code: Code.example,
  password: 'a new secret',
});

const ResetAccount = named('ResetAccount', object({ user: Visitor, deviceKey: DeviceKey }), {
  user: Visitor.example,
  deviceKey: 'the-key-to-send-with-the-next-sign-in',
});

export async function resetRoutes(app, { context }) {
  app.post('/gyms/:id/members/:user/reset-code', {
    config: { caller: 'account' },
    schema: {
      operationId: 'issueResetCode',
      tags: ['Gyms'],
      summary: 'Give a member a code with which to set a new password, as an admin',
      description:
        'It works once, for an hour. It is refused for an admin, for a pending member, and for ' +
        'anyone with a session, an accepted membership or a staff role at a gym that you do not run.',
      params: MemberParams,
      response: {
        200: ResetCode,
        403: refusal({ forbidden: 'You are not an admin here, or may not reset this account' }),
        404: NotFound,
      },
    },
    handler: async (request) =>
      issueResetCode(context, request.caller.account.userId, await membershipIn(context, request)),
  });

  app.post('/auth/reset', {
    config: { caller: 'anyone' },
    schema: {
      operationId: 'resetPassword',
      tags: ['Accounts'],
      summary: 'Set a new password with a reset code, and sign out everywhere',
      body: PasswordReset,
      response: {
        200: ResetAccount,
        403: refusal({ forbidden: 'Whoever gave the code may no longer reset this account' }),
        410: CodeExpired,
        429: TooManyAttempts,
      },
    },
    handler: (request) =>
      tryCode(context, request.body.code, sourceOf(request), (codeHash) =>
        resetPassword(context, codeHash, request.body.password),
      ),
  });
}
