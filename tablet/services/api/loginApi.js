import { having, request } from './http.js';

/** Resolves with `{ token, user, lastSessions }`; the token uploads one workout as that user. */
export function logIn(connection, { id, password }) {
  const { tabletId } = connection;
  return having('token', request(connection, 'POST', '/auth/login', { id, password, tabletId }));
}

/** Resolves with the challenge's id and the text that its QR code holds. */
export async function createChallenge(connection) {
  const { serverUrl, tabletId } = connection;
  const { id, nonce } = await having(
    'nonce',
    request(connection, 'POST', '/challenges', { tabletId }),
  );
  return { id, qrText: `${serverUrl}/confirm#challenge=${id}&nonce=${nonce}` };
}

/** Resolves with `{ status }`, plus a login's answer once the status is "confirmed". */
export const readChallenge = (connection, id) => request(connection, 'GET', `/challenges/${id}`);
