import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOGIN_ID_LENGTH, PASSWORD_LENGTH, REQUEST_TIMEOUT_MS } from '@gym-station/core/limits';
import { notFound } from '../http/errors.js';
import { extensible, object, string } from '../http/schemas.js';
import { readTranslations } from '../translations.js';

const FOLDER = new URL('page/', import.meta.url);
const TYPES = { '.html': 'text/html', '.css': 'text/css', '.js': 'text/javascript' };

const HEADERS = {
  'content-security-policy':
    "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; img-src data:; " +
    "form-action 'none'; frame-ancestors 'none'; base-uri 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const PAGES = {
  '/confirm': { operationId: 'getConfirmPage', summary: 'The page that confirms a scanned code' },
  '/join': { operationId: 'getJoinPage', summary: 'The page that takes a join code' },
  '/reset': { operationId: 'getResetPage', summary: 'The page that takes a reset code' },
};

/** The words and limits that the pages share with the rest of the product. */
function sharedJson() {
  const translations = Object.fromEntries(
    Object.entries(readTranslations()).map(([language, { phone, errors, common }]) => [
      language,
      { phone, errors, common },
    ]),
  );
  const shared = { translations, LOGIN_ID_LENGTH, PASSWORD_LENGTH, REQUEST_TIMEOUT_MS };
  return JSON.stringify(shared).replaceAll('<', '\\u003c');
}

/** The pages for a phone with no app. They are one document, which looks at its own address. */
export async function phoneRoutes(app) {
  const files = new Map();
  for (const name of await readdir(FOLDER))
    files.set(name, await readFile(new URL(name, FOLDER), 'utf8'));
  files.set('index.html', files.get('index.html').replace('"SHARED"', sharedJson));

  function send(reply, name) {
    if (!files.has(name)) throw notFound('file');
    const type = `${TYPES[path.extname(name)]}; charset=utf-8`;
    return reply.headers(HEADERS).type(type).send(files.get(name));
  }

  for (const [url, description] of Object.entries(PAGES)) {
    app.get(url, {
      config: { caller: 'anyone' },
      schema: {
        ...description,
        tags: ['QR login'],
        querystring: extensible(object({})),
        response: {
          200: { description: 'The page', content: { 'text/html': { schema: string } } },
        },
      },
      handler: async (request, reply) => send(reply, 'index.html'),
    });
  }

  app.get('/phone/:file', {
    config: { caller: 'anyone' },
    schema: { hide: true },
    handler: async ({ params }, reply) => send(reply, params.file),
  });
}
