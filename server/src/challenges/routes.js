import { Person } from '../accounts/schemas.js';
import { credentialsOf } from '../http/callers.js';
import { Id, IdParams, object, oneOf, orNull, string, Time } from '../http/schemas.js';
import { LastSessions } from '../logins/schemas.js';
import { requireOwnTablet } from '../tablets/tabletTokens.js';
import {
  confirmChallenge,
  createChallenge,
  pollChallenge,
  scannedChallenge,
} from './challenges.js';

const tags = ['QR login'];
const Scan = object({ nonce: Id });
const place = { gymId: string, gymName: string, machineName: string };

export async function challengeRoutes(app, { context }) {
  app.post('/challenges', {
    config: { caller: 'tablet' },
    schema: {
      tags,
      summary: 'Make a code for the tablet to show',
      description: 'The QR holds `<server>/confirm#challenge=<id>&nonce=<nonce>`.',
      body: object({ tabletId: Id }),
      response: { 201: object({ id: string, nonce: string, expiresAt: Time }) },
    },
    async handler({ caller, body }, reply) {
      requireOwnTablet(caller.tablet, body.tabletId);
      reply.code(201);
      return createChallenge(context, body.tabletId);
    },
  });

  app.post('/challenges/:id/preview', {
    config: { caller: 'anyone' },
    schema: {
      tags,
      summary: 'Name the gym and machine of a scanned code, without using it up',
      params: IdParams,
      body: Scan,
      response: { 200: object(place) },
    },
    handler: ({ params, body }) => scannedChallenge(context, params.id, body.nonce),
  });

  app.post('/challenges/:id/confirm', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Log in on the tablet that shows a scanned code',
      description: 'An expired or used code is 410. A non-member gets 403 `not_registered`.',
      params: IdParams,
      body: Scan,
      response: { 200: object({ status: oneOf(['confirmed']), userId: string, ...place }) },
    },
    handler: ({ caller, params, body }) =>
      confirmChallenge(context, params.id, body.nonce, caller.account.userId),
  });

  app.get('/challenges/:id', {
    config: { caller: 'tablet' },
    schema: {
      tags,
      summary: 'Ask whether a code was confirmed, as its tablet',
      description: '403 `not_registered` if a non-member scanned it, and 410 once it has expired.',
      params: IdParams,
      response: {
        200: object(
          { status: oneOf(['pending', 'confirmed']), userId: orNull(string) },
          { token: string, user: Person, lastSessions: LastSessions },
        ),
      },
    },
    handler: (request) =>
      pollChallenge(
        context,
        request.params.id,
        request.caller.tablet,
        credentialsOf(request).tabletToken,
      ),
  });
}
