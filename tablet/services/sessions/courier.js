import { ApiError } from '../api/ApiError.js';
import { uploadSession } from '../api/sessionsApi.js';

const missingCredentials = () =>
  new ApiError({
    code: 'credentials_missing',
    message: 'The login that it was made under is no longer on this tablet.',
  });

/** Carries one workout to the server that it was made for, as the person who made it. */
export function createCourier({ storage, station }) {
  /** The tablet's present enrolment, if it is at the entry's own server and gym. */
  function homeConnection({ serverUrl, session }) {
    const connection = station.connection();
    const isHome = connection?.serverUrl === serverUrl && connection.gymId === session.gymId;
    return isHome ? connection : null;
  }

  function canSend(entry) {
    if (!homeConnection(entry)) return !entry.refusal;
    if (station.getState().revoked) return false;
    // Being enrolled at its gym again is the cure for this one refusal.
    return !entry.refusal || entry.refusal.code === 'tablet_revoked';
  }

  async function send(entry, queueLength) {
    const { session, serverUrl } = entry;
    const own = await storage.readCredentials(session.id);
    // After a reset or a move, the token from the day of the workout still speaks for its gym.
    const tabletToken = homeConnection(entry)?.tabletToken ?? own?.tabletToken;
    const token = own?.workoutToken;
    // Sent without its token, a person's workout would be filed as anonymous.
    if (!tabletToken || (!session.anonymous && !token)) throw missingCredentials();

    try {
      await uploadSession({ serverUrl, tabletToken, token, queueLength }, session);
    } catch (error) {
      const usedPresentToken = tabletToken === station.connection()?.tabletToken;
      if (error.code === 'tablet_revoked' && usedPresentToken) await station.markRevoked();
      throw error;
    }
  }

  return { canSend, send };
}
