const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST = /^([a-z\d_]([a-z\d_.-]*[a-z\d])?|\[[a-f\d:]+\])$/;
const LOCAL_HOST = /^(localhost|\d+\.\d+\.\d+\.\d+)(:|\/|$)/i;
// People paste the address from whichever of the server's pages they have open.
const PAGE_AT_END = /(\/(tablet|docs|health|confirm|openapi\.json))?\/*$/;

const NOT_AN_ADDRESS = 'Enter an address such as gym.example.com.';

/** The API's base URL for an address as typed. Throws an Error that says what is wrong with it. */
export function serverUrlFrom(typed, { allowsPlainHttp }) {
  const address = typed.trim();
  const likelyScheme = allowsPlainHttp && LOCAL_HOST.test(address) ? 'http' : 'https';
  const url = parse(SCHEME.test(address) ? address : `${likelyScheme}://${address}`);

  const isWebAddress = ['http:', 'https:'].includes(url?.protocol) && HOST.test(url.hostname);
  // A user name here is most likely an email, typed in the wrong field.
  if (!isWebAddress || url.username) throw new Error(NOT_AN_ADDRESS);
  if (url.protocol === 'http:' && !allowsPlainHttp) {
    throw new Error('Use https. Plain http would send passwords unencrypted, so it is blocked.');
  }
  return url.origin + url.pathname.replace(PAGE_AT_END, '');
}

function parse(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
