import { ApiError } from '../api/ApiError.js';
import { versionOf } from '../api/http.js';
import { askVersion, uploadSession } from '../api/sessionsApi.js';
import { isFromGymOf } from './entries.js';

const missingCredentials = () =>
  new ApiError({ code: 'credentials_missing', message: 'The workout’s tokens are gone.' });

/** Sends one workout to the server that it was made for, as the person who made it. */
export function createUploader({ storage, station }) {
  const isFromThisGym = (entry) => isFromGymOf(station.connection(), entry);

  // What one version of a server refused, another may take.
  function isSetAside({ refusal, serverUrl }) {
    return refusal !== null && [null, refusal.serverVersion].includes(versionOf(serverUrl));
  }

  function canSend(entry) {
    if (!isFromThisGym(entry)) return !isSetAside(entry);
    if (station.getState().revoked) return false;
    // Being enrolled at its gym again is the cure for this one refusal.
    return !isSetAside(entry) || entry.refusal.code === 'tablet_revoked';
  }

  async function send(entry, queueLength) {
    const { session, serverUrl } = entry;
    const own = await storage.readCredentials(session.id);
    const token = own?.workoutToken;

    // After a reset or a move, the token from the day of the workout still speaks for its gym.
    async function uploadAs({ tabletToken = own?.tabletToken }) {
      // Sent without its token, a person's workout would be filed as anonymous.
      if (!tabletToken || (!session.anonymous && !token)) throw missingCredentials();
      await uploadSession({ serverUrl, tabletToken, token, queueLength }, session);
    }
    await (isFromThisGym(entry) ? station.call(uploadAs) : uploadAs({}));
  }

  /** Any call brings a server's version, but none goes to a server that the tablet has left. */
  function askFormerServers(entries) {
    const stranded = entries.filter((entry) => isSetAside(entry) && !isFromThisGym(entry));
    new Set(stranded.map(({ serverUrl }) => serverUrl)).forEach(askVersion);
  }

  return { canSend, send, askFormerServers };
}
