import { notTheApi } from './ApiError.js';
import { request } from './http.js';

// Any gateway may say these, and our server says neither of a workout.
const NO_VERDICT = ['forbidden', 'not_found'];

/** Resolves only once the server has the session: a Wi-Fi portal says 200 too, but not our id. */
export async function uploadSession(connection, session) {
  const answer = await request(connection, 'POST', '/sessions', session).catch((error) => {
    throw NO_VERDICT.includes(error.code) ? notTheApi(error.status) : error;
  });
  if (answer?.id !== session.id) throw notTheApi();
}

/** The answer, if one comes, shows in `serverVersions`. */
export const askVersion = (serverUrl) => request({ serverUrl }, 'GET', '/health').catch(() => {});
