import { StationError } from './StationError.js';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST = /^([a-z\d_]([a-z\d_.-]*[a-z\d])?|\[[a-f\d:]+\])$/;
const LOCAL_HOST = /^(localhost|\d+\.\d+\.\d+\.\d+)(:|\/|$)/i;
// People paste the address from whichever of the server's pages they have open.
const PAGE_AT_END = /(\/(tablet|docs|health|confirm|join|reset|openapi\.json))?\/*$/;

/** The API's base URL for an address as typed. Throws a StationError for one that cannot be used. */
export function serverUrlFrom(typed, { allowsPlainHttp }) {
  const address = typed.trim();
  const likelyScheme = allowsPlainHttp && LOCAL_HOST.test(address) ? 'http' : 'https';
  const url = parse(SCHEME.test(address) ? address : `${likelyScheme}://${address}`);

  const isWebAddress = ['http:', 'https:'].includes(url?.protocol) && HOST.test(url.hostname);
  // A user name here is most likely an email, typed in the wrong field.
  if (!isWebAddress || url.username) throw new StationError('not_an_address');
  if (url.protocol === 'http:' && !allowsPlainHttp) throw new StationError('plain_http');
  return url.origin + url.pathname.replace(PAGE_AT_END, '');
}

function parse(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
