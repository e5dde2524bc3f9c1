import { issueAccountToken } from '../accounts/accountTokens.js';
import { DeviceKey, Login, Person } from '../accounts/schemas.js';
import { deviceKeyOf, verifyCredentials } from '../accounts/signIn.js';
import { sourceOf } from '../accounts/throttle.js';
import { credentialsOf } from '../http/callers.js';
import { object, string } from '../http/schemas.js';
import { authenticateTablet, requireOwnTablet } from '../tablets/tabletTokens.js';
import { LastSessions } from './schemas.js';
import { logInOnTablet } from './tabletLogin.js';

const tags = ['Accounts'];

export async function loginRoutes(app, { context }) {
  app.post('/auth/login', {
    config: { caller: 'anyone' },
    schema: {
      tags,
      summary: 'Sign in with a login ID or an email',
      description:
        'Gives an account token. With `tabletId` and that tablet’s token it checks membership ' +
        '(403 `not_registered`) and gives a workout token and `lastSessions` instead.',
      security: [{}, { tabletToken: [] }],
      body: Login,
      response: {
        200: object(
          { token: string, user: Person },
          { deviceKey: DeviceKey, lastSessions: LastSessions },
        ),
      },
    },
    async handler(request) {
      const { body } = request;
      if (!body.tabletId) {
        const user = await verifyCredentials(context, body, sourceOf(request));
        const token = await issueAccountToken(context, user.id);
        return { token, user, deviceKey: deviceKeyOf(user) };
      }
      const tablet = await authenticateTablet(context, credentialsOf(request));
      requireOwnTablet(tablet, body.tabletId);
      return logInOnTablet(context, tablet, await verifyCredentials(context, body, tablet.id));
    },
  });
}
