import { VERSION_HEADER } from '@gym-station/core/limits';

/**
 * A failed call, stripped of the request: an axios error holds tokens and passwords, and this one
 * may reach a crash report. `isOffline` means that the API gave no verdict, so a retry may work.
 */
export class ApiError extends Error {
  constructor({ message, code, ...details }) {
    super(message);
    const { status = null, field = null, retryAfterS = null, serverVersion = null } = details;
    this.name = 'ApiError';
    this.isOffline = details.isOffline ?? false;
    Object.assign(this, { code, status, field, retryAfterS, serverVersion });
  }

  /** Our server said no, and will say so again. */
  get isRefusal() {
    return !this.isOffline && !this.retryAfterS;
  }
}

// For a 429 whose Retry-After cannot be read, such as one from a proxy.
const DEFAULT_RETRY_AFTER_S = 30;

// Our server marks each answer with its version. 1.1.0 does not, and a proxy may drop the header:
// from such a server, only these statuses and codes count as its own.
const UNMARKED_REFUSALS = {
  400: ['invalid_request'],
  401: ['invalid_credentials', 'invalid_token', 'tablet_revoked'],
  403: ['forbidden', 'not_registered', 'wrong_gym'],
  404: ['not_found'],
  409: ['conflict'],
  410: ['challenge_expired'],
  413: ['payload_too_large'],
};

function isOurRefusal({ status, data, headers }, knownVersion) {
  if (typeof data?.error !== 'string' || typeof data.message !== 'string') return false;
  if (headers[VERSION_HEADER]) return true;
  return !knownVersion && Boolean(UNMARKED_REFUSALS[status]?.includes(data.error));
}

const offline = (code, message, status) => new ApiError({ code, message, status, isOffline: true });

/** A Wi-Fi portal, a proxy or a gateway answers in the API's place, with any status. */
export const notTheApi = (status) =>
  offline('not_the_api', 'Something other than the Gym Station server answered.', status);

// React Native's XMLHttpRequest gives the system's reason for a failure as its response text.
const isCertificateRefused = (request) => /certific|trust anchor/i.test(request?.responseText);

/** The ApiError for axios's failed call to a server that last gave `knownVersion`. */
export function errorFor({ request, response }, knownVersion) {
  if (!response && isCertificateRefused(request))
    return offline('untrusted_certificate', 'The server’s certificate is not trusted.');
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
  if (!isOurRefusal(response, knownVersion)) return notTheApi(status);
  const { error: code, message, field } = data;
  return new ApiError({ code, message, status, field, serverVersion: headers[VERSION_HEADER] });
}
