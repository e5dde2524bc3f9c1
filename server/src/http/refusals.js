import { arrayOf, described, integer, named, object, string } from './schemas.js';

const Problem = named('Problem', object({ field: string, message: string }), {
  field: 'members[2].name',
  message: 'members[2].name must not be empty.',
});

const ErrorAnswer = named(
  'ErrorAnswer',
  object(
    { error: described(string, 'A stable code to branch on'), message: string },
    {
      field: described(string, 'The input at fault'),
      problems: described(arrayOf(Problem), 'Every input at fault, where a route checks them all'),
    },
  ),
  { error: 'invalid_request', message: 'name must not be empty.', field: 'name' },
);

/** The answer under one error status of a route. `meanings` explains each of its codes. */
export const refusal = (meanings) => ({ ...ErrorAnswer, 'x-codes': meanings });

export const Forbidden = refusal({ forbidden: 'The caller lacks the role for this' });
export const NotRegistered = refusal({ not_registered: 'Not an active member of this gym' });
export const NotFound = refusal({ not_found: 'It does not exist, or is not the caller’s to see' });
export const TooManyAttempts = refusal({ too_many_attempts: 'Wait for Retry-After seconds' });

const OF_ANY_ROUTE = {
  400: {
    invalid_request: 'A field or parameter is wrong or unknown',
    bad_request: 'The JSON or the address is malformed',
  },
  500: { internal_error: 'The server failed' },
  503: { unavailable: 'The database is not answering, so try again' },
};

const OF_ANY_BODY = {
  413: { payload_too_large: 'The body is too large' },
  415: { unsupported_media_type: 'The body is not sent as JSON' },
};

/** Every error of a route, as `{ status: { code: meaning } }`: its own and those that all share. */
export function refusalsOf({ method, schema }, badCredentials) {
  const all = {
    ...OF_ANY_ROUTE,
    ...(method !== 'GET' && OF_ANY_BODY),
    ...(badCredentials && { 401: badCredentials }),
  };
  for (const [status, { 'x-codes': meanings }] of Object.entries(schema?.response ?? {})) {
    if (meanings) all[status] = { ...all[status], ...meanings };
  }
  return all;
}

const RETRY_AFTER = { 'Retry-After': described(integer, 'Seconds to wait') };

/** How OpenAPI describes one error status, with an example for each code. */
export function describeRefusal(status, meanings) {
  const codes = Object.entries(meanings);
  const examples = Object.fromEntries(
    codes.map(([error, meaning]) => [error, { value: { error, message: `${meaning}.` } }]),
  );
  return {
    description: codes.map(([code, meaning]) => `\`${code}\`: ${meaning}.`).join(' '),
    content: { 'application/json': { schema: ErrorAnswer, examples } },
    ...(status === '429' && { headers: RETRY_AFTER }),
  };
}
