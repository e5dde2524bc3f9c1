import { readFile } from 'node:fs/promises';
import { string } from '../http/schemas.js';

const HEADERS = {
  'content-security-policy':
    "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; img-src data:; " +
    "form-action 'none'; frame-ancestors 'none'; base-uri 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const pageSchema = {
  tags: ['QR login'],
  summary: 'The page on which a phone with no app confirms a code',
  response: { 200: { description: 'The page', content: { 'text/html': { schema: string } } } },
};

const FILES = [
  { url: '/confirm', name: 'confirm.html', type: 'text/html', schema: pageSchema },
  { url: '/confirm.css', name: 'confirm.css', type: 'text/css', schema: { hide: true } },
  { url: '/confirm.js', name: 'confirm.js', type: 'text/javascript', schema: { hide: true } },
];

export async function confirmPageRoutes(app) {
  for (const { url, name, type, schema } of FILES) {
    const content = await readFile(new URL(`./page/${name}`, import.meta.url));
    app.get(url, {
      config: { caller: 'anyone' },
      schema,
      handler: (request, reply) =>
        reply.headers(HEADERS).type(`${type}; charset=utf-8`).send(content),
    });
  }
}
