import { VERSION_HEADER } from '@gym-station/core/limits';
import { VERSION } from '../version.js';

// Any origin may call: credentials travel in headers, which a browser never adds by itself.
export const CORS = {
  origin: '*',
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after', 'content-disposition', VERSION_HEADER],
  maxAge: 7_200,
};

// Answers hold tokens and history, and a phone or proxy may store any that does not say no.
export const STANDING_HEADERS = { 'cache-control': 'no-store', [VERSION_HEADER]: VERSION };

export function sendStandingHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(STANDING_HEADERS);
    done();
  });
}
