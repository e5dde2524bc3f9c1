import { issueAccountToken } from '../accounts/accountTokens.js';
import { Login } from '../accounts/schemas.js';
import { deviceKeyOf, verifyCredentials, verifyOnTablet } from '../accounts/signIn.js';
import { sourceOf } from '../accounts/throttle.js';
import { credentialsOf } from '../http/callers.js';
import { refusal, TooManyAttempts } from '../http/refusals.js';
import { authenticateTablet, requireOwnTablet } from '../tablets/tabletTokens.js';
import { LoginAnswer } from './schemas.js';
import { logInOnTablet } from './tabletLogin.js';

const tags = ['Accounts'];

export async function loginRoutes(app, { context }) {
  app.post('/auth/login', {
    config: { caller: 'anyone' },
    schema: {
      operationId: 'logIn',
      tags,
      summary: 'Sign in with a login ID or an email',
      description:
        'Gives an account token. With `tabletId` and that tablet’s token it checks membership, ' +
        'accepts a pending one, and gives a workout token and the user’s past on that machine.',
      security: [{}, { tabletToken: [] }],
      body: Login,
      response: {
        200: LoginAnswer,
        401: refusal({
          invalid_credentials: 'The ID or the password is wrong',
          tablet_revoked: 'The tablet token is missing, unknown or revoked',
        }),
        403: refusal({
          not_registered: 'Not an active member of the tablet’s gym',
          forbidden: 'The tablet token is another tablet’s',
        }),
        429: TooManyAttempts,
      },
    },
    async handler(request) {
      const { body } = request;
      if (!body.tabletId) {
        const user = await verifyCredentials(context, body, sourceOf(request));
        const token = await issueAccountToken(context, user);
        return { token, user, deviceKey: deviceKeyOf(user) };
      }
      const tablet = await authenticateTablet(context, credentialsOf(request));
      requireOwnTablet(tablet, body.tabletId);
      return logInOnTablet(context, tablet, await verifyOnTablet(context, body, tablet));
    },
  });
}
