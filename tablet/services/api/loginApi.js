import { strangerAnswered } from './ApiError.js';
import { request } from './http.js';

/** Resolves with `{ token, user, lastSessions }`; the token uploads one workout as that user. */
export async function logIn(connection, { id, password }) {
  const { tabletId } = connection;
  const answer = await request(connection, 'POST', '/auth/login', { id, password, tabletId });
  if (!answer?.token) throw strangerAnswered();
  return answer;
}

/** Resolves with the challenge's id and the text that its QR code holds. */
export async function createChallenge(connection) {
  const { serverUrl, tabletId } = connection;
  const answer = await request(connection, 'POST', '/challenges', { tabletId });
  if (!answer?.nonce) throw strangerAnswered();
  const { id, nonce } = answer;
  return { id, qrText: `${serverUrl}/confirm#challenge=${id}&nonce=${nonce}` };
}

/** Resolves with `{ status }`, plus a login's answer once the status is "confirmed". */
export const readChallenge = (connection, id) => request(connection, 'GET', `/challenges/${id}`);
