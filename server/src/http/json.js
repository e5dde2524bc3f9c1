import { errorCodes } from 'fastify';
import { isOptional } from './schemas.js';

/** Clients label a request that has no body too: many as JSON, and axios as a form. */
const unlessEmpty = (parse) => (request, body, done) =>
  body === '' ? done(null) : parse(request, body, done);

const refuse = (request, body, done) => done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());

export function acceptOnlyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, unlessEmpty(parseJson));
  app.addContentTypeParser('*', { parseAs: 'string' }, unlessEmpty(refuse));

  app.addHook('preValidation', (request, reply, done) => {
    if (request.body === undefined && isOptional(request.routeOptions.schema?.body)) {
      request.body = {};
    }
    done();
  });
}
