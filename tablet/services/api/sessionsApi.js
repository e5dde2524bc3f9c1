import { strangerAnswered } from './ApiError.js';
import { request } from './http.js';

/** Resolves only once the server has the session: a Wi-Fi portal says 200 too, but not our id. */
export async function uploadSession(connection, session) {
  const answer = await request(connection, 'POST', '/sessions', session);
  if (answer?.id !== session.id) throw strangerAnswered();
}
