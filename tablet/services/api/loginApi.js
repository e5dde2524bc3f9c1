import { having, request } from './http.js';

/** Resolves with the user, their past on this machine, and a token that uploads one workout. */
export function logIn(connection, { id, password }) {
  const { tabletId } = connection;
  return having('token', request(connection, 'POST', '/auth/login', { id, password, tabletId }));
}

/** Resolves with the challenge's id and the text that its QR code holds. */
export async function createChallenge(connection) {
  const { serverUrl, tabletId } = connection;
  const { id, nonce } = await having(
    'nonce',
    request(connection, 'POST', '/challenges', { tabletId, reportsOpening: true }),
  );
  return { id, qrText: `${serverUrl}/confirm#challenge=${id}&nonce=${nonce}` };
}

/** Resolves with `{ status }`, plus a login's answer once the status is "confirmed". */
export const readChallenge = (connection, id) => request(connection, 'GET', `/challenges/${id}`);

export const reportOpened = (connection, id) =>
  request(connection, 'PUT', `/challenges/${id}/opened`);

export const withdrawChallenge = (connection, id) =>
  request(connection, 'DELETE', `/challenges/${id}`);
