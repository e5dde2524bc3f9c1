import { credentialsOf } from '../http/callers.js';
import { Forbidden, NotFound, NotRegistered } from '../http/refusals.js';
import { IdParams, NoContent } from '../http/schemas.js';
import { requireOwnTablet } from '../tablets/tabletTokens.js';
import {
  confirmChallenge,
  createChallenge,
  outcomeOf,
  pollChallenge,
  previewChallenge,
  reportOpened,
  withdrawChallenge,
} from './challenges.js';
import {
  Challenge,
  ChallengeOutcome,
  ChallengePreview,
  ChallengeStatus,
  Confirmation,
  Expired,
  NewChallenge,
  Scan,
} from './schemas.js';

const tags = ['QR login'];

export async function challengeRoutes(app, { context }) {
  app.post('/challenges', {
    config: { caller: 'tablet' },
    schema: {
      operationId: 'createChallenge',
      tags,
      summary: 'Make a code for the tablet to show',
      description: 'The QR holds `<server>/confirm#challenge=<id>&nonce=<nonce>`.',
      body: NewChallenge,
      response: { 201: Challenge, 403: Forbidden },
    },
    async handler({ caller, body }, reply) {
      requireOwnTablet(caller.tablet, body.tabletId);
      reply.code(201);
      return createChallenge(context, body);
    },
  });

  app.post('/challenges/:id/preview', {
    config: { caller: 'anyone' },
    schema: {
      operationId: 'previewChallenge',
      tags,
      summary: 'Name the gym and machine of a scanned code, without using it up',
      description: 'The first call adds two minutes to the code’s life.',
      params: IdParams,
      body: Scan,
      response: { 200: ChallengePreview, 410: Expired },
    },
    handler: ({ params, body }) => previewChallenge(context, params.id, body.nonce),
  });

  app.post('/challenges/:id/confirm', {
    config: { caller: 'account' },
    schema: {
      operationId: 'confirmChallenge',
      tags,
      summary: 'Log in on the tablet that shows a scanned code',
      description:
        'Answers at once: ask for the outcome to learn what the tablet did. Someone who is ' +
        'refused as `not_registered` has two minutes to join the gym and confirm again.',
      params: IdParams,
      body: Scan,
      response: { 200: Confirmation, 403: NotRegistered, 410: Expired },
    },
    handler: ({ caller, params, body }) =>
      confirmChallenge(context, params.id, body.nonce, caller.account.userId),
  });

  app.post('/challenges/:id/outcome', {
    config: { caller: 'account' },
    schema: {
      operationId: 'getChallengeOutcome',
      tags,
      summary: 'Ask what the tablet did with your confirmation',
      params: IdParams,
      body: Scan,
      response: { 200: ChallengeOutcome, 403: NotRegistered, 410: Expired },
    },
    handler: async ({ caller, params, body }) => ({
      outcome: await outcomeOf(context, params.id, body.nonce, caller.account.userId),
    }),
  });

  app.get('/challenges/:id', {
    config: { caller: 'tablet' },
    schema: {
      operationId: 'pollChallenge',
      tags,
      summary: 'Ask whether a code was confirmed, as its tablet',
      params: IdParams,
      response: { 200: ChallengeStatus, 403: NotRegistered, 404: NotFound, 410: Expired },
    },
    handler: (request) =>
      pollChallenge(
        context,
        request.params.id,
        request.caller.tablet,
        credentialsOf(request).tabletToken,
      ),
  });

  app.put('/challenges/:id/opened', {
    config: { caller: 'tablet' },
    schema: {
      operationId: 'reportChallengeOpened',
      tags,
      summary: 'Say that a confirmed code’s visit has begun, as its tablet',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound, 410: Expired },
    },
    async handler({ caller, params }, reply) {
      await reportOpened(context, params.id, caller.tablet);
      reply.code(204);
    },
  });

  app.delete('/challenges/:id', {
    config: { caller: 'tablet' },
    schema: {
      operationId: 'withdrawChallenge',
      tags,
      summary: 'Withdraw a code, as its tablet',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound, 410: Expired },
    },
    async handler({ caller, params }, reply) {
      await withdrawChallenge(context, params.id, caller.tablet);
      reply.code(204);
    },
  });
}
