/**
 * A failed call, stripped of the request: an axios error holds tokens and passwords, and this one
 * may reach a crash report. `isOffline` means that the API gave no verdict, so a retry may work.
 */
export class ApiError extends Error {
  constructor({ message, code, status = null, isOffline = false, retryAfterS = null }) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { code, status, isOffline, retryAfterS });
  }
}

// For a 429 whose Retry-After cannot be read, such as one from a proxy.
const DEFAULT_RETRY_AFTER_S = 30;

const offline = (code, message, status) => new ApiError({ code, message, status, isOffline: true });

/** A Wi-Fi portal or a proxy answers in the API's place, with any status. */
export const strangerAnswered = (status) =>
  offline('not_the_api', 'Something other than the Gym Station server answered.', status);

/** The ApiError for an HTTP response that is not a success, or for none at all. */
export function errorFor(response) {
  // A 408 is the server's own timeout on a request that was trickling in.
  if (!response || response.status === 408)
    return offline('unreachable', 'The server cannot be reached.');

  const { status, data, headers } = response;
  if (status >= 500) return offline('server_error', 'The server is not working.', status);
  if (status === 429) {
    const retryAfterS = Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_S;
    const message = `Too many tries. Wait ${retryAfterS} s.`;
    return new ApiError({ code: 'rate_limited', message, status, retryAfterS });
  }
  if (typeof data?.error !== 'string') return strangerAnswered(status);
  return new ApiError({ code: data.error, message: data.message ?? data.error, status });
}
