import { STATUS_CODES } from 'node:http';
import { STANDING_HEADERS } from './headers.js';

/** A refusal whose code and message are meant for the caller. */
export class ApiError extends Error {
  constructor(status, code, message, { field, problems, retryAfterS } = {}) {
    super(message);
    Object.assign(this, { status, code, field, problems, retryAfterS });
  }
}

export const invalidField = (field, problem) =>
  new ApiError(400, 'invalid_request', `${field} ${problem}.`, { field });

/** Each problem is a `{ field, message }`. The first also speaks for the whole. */
export function invalidFields(problems) {
  const [{ field, message }] = problems;
  const more = problems.length > 1 ? ` That is the first of ${problems.length} problems.` : '';
  return new ApiError(400, 'invalid_request', message + more, { field, problems });
}

export const forbidden = (message) => new ApiError(403, 'forbidden', message);

export const notRegistered = () =>
  new ApiError(403, 'not_registered', 'Not registered at this gym.');

/** Also the answer for what exists and is not the caller's to see. */
export const notFound = (thing) => new ApiError(404, 'not_found', `No such ${thing}.`);

const bodyProblems = ({ bodyLimit }) => ({
  FST_ERR_CTP_INVALID_JSON_BODY: 'is not valid JSON',
  FST_ERR_CTP_BODY_TOO_LARGE: `is larger than ${bodyLimit} bytes`,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'must be sent as application/json',
});

function asApiError(error, request, engine) {
  if (error instanceof ApiError) return error;

  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    const code = STATUS_CODES[status].toLowerCase().replaceAll(' ', '_');
    const problem = bodyProblems(request.routeOptions)[error.code];
    return problem
      ? new ApiError(status, code, `body ${problem}.`, { field: 'body' })
      : new ApiError(status, code, error.message);
  }
  return engine.isTransient(error)
    ? new ApiError(503, 'unavailable', 'The database is not answering. Try again.', {
        retryAfterS: 1,
      })
    : new ApiError(500, 'internal_error', 'The server failed. The cause is in its log.');
}

export const errorHandlerFor = (engine) => (error, request, reply) => {
  const { status, code, message, field, problems, retryAfterS } = asApiError(
    error,
    request,
    engine,
  );

  // Only the route's pattern is logged: a URL, a body or a driver's details could hold a secret.
  const entry = { method: request.method, route: request.routeOptions.url, status, code, field };
  if (status >= 500) request.log.error({ ...entry, cause: error.stack }, 'request failed');
  else request.log.info({ ...entry, from: request.ip }, 'request refused');

  if (retryAfterS) reply.header('retry-after', retryAfterS);
  // A malformed URL is refused before any hook has run.
  reply.headers(STANDING_HEADERS).code(status).send({ error: code, message, field, problems });
};
