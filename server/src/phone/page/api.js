import { shared } from './words.js';

const ACCOUNT = 'gym-station.account';
// Kept so that others' wrong guesses on the gym's Wi-Fi cannot hold this phone up.
const DEVICE_KEY = 'gym-station.deviceKey';
// A browser that is set to refuse cookies throws at the mere mention of localStorage.
const storage = navigator.cookieEnabled ? localStorage : null;

/** Null, or the `{ token, name, isKept }` of whoever is signed in on this phone. */
export let account = JSON.parse(storage?.getItem(ACCOUNT) ?? null);

const failure = (code, details) => Object.assign(new Error(code), { code, ...details });

async function send(path, body, token) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), shared.REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal: deadline.signal,
      keepalive: true,
    });
    return { response, answer: response.status === 204 ? null : await response.json() };
  } catch {
    throw failure('unreachable', { isUnanswered: true });
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects with a `code`. If it `isUnanswered`, the server may have done it all the same. */
export async function post(path, body, token) {
  const { response, answer } = await send(path, body, token);
  const { ok, status, headers } = response;
  if (ok) return answer;
  if (status >= 500) throw failure('server_error', { isUnanswered: true });
  if (status === 429) throw failure('rate_limited', { retryAfterS: headers.get('retry-after') });
  if (answer.error === 'invalid_token') forgetAccount();
  throw failure(answer.error, { field: answer.field });
}

let unansweredCode = null;

/** For a code that works once: after a lost answer, "expired" may mean that it did work. */
export async function postCode(path, body, token) {
  try {
    return await post(path, body, token);
  } catch (error) {
    if (error.isUnanswered) unansweredCode = body.code;
    const mayHaveWorked = error.code === 'code_expired' && body.code === unansweredCode;
    throw mayHaveWorked ? failure('code_may_have_worked') : error;
  }
}

export const keepDeviceKey = (deviceKey) => storage?.setItem(DEVICE_KEY, deviceKey);

/** Takes the answer to a sign-in. Unless its owner chose to `stay`, it ends with the page. */
export function takeAccount({ token, user, deviceKey }, { stay }) {
  signOut();
  account = { token, name: user.name, isKept: Boolean(stay && storage) };
  keepDeviceKey(deviceKey);
  if (account.isKept) storage.setItem(ACCOUNT, JSON.stringify(account));
}

export async function signIn({ id, password, stay }) {
  const deviceKey = storage?.getItem(DEVICE_KEY);
  const answer = await post('auth/login', { id, password, deviceKey }).catch((error) => {
    // No account has an ID or a password that the server would not even take.
    throw error.code === 'invalid_request' ? failure('invalid_credentials') : error;
  });
  takeAccount(answer, { stay });
}

function forgetAccount() {
  if (account?.isKept) storage.removeItem(ACCOUNT);
  account = null;
}

export function signOut() {
  // If this fails the token is forgotten all the same, and the server lets it expire.
  if (account) send('auth/logout', {}, account.token).catch(() => {});
  forgetAccount();
}

export const signOutUnlessKept = () => account?.isKept || signOut();
