import { listMachines, logInAccount, logOutAccount, lookUpGym } from '../api/stationApi.js';
import { StationError } from './StationError.js';

/** Rethrows an error, in the admin's own terms if the API refused with one of `statuses`. */
const explain = (statuses, code, details) => (error) => {
  const isRefusal = statuses.includes(error.status) && !error.isOffline;
  throw isRefusal ? new StationError(code, details) : error;
};

/**
 * Signs a gym's admin in, for as long as one job takes. The gym is given by `gymCode`, or as `gym`
 * on a tablet that already has one. The token is only ever in memory; call `signOut` when done.
 */
export async function signInAdmin({ serverUrl, gymCode, gym: knownGym, email, password }) {
  const gym =
    knownGym ?? (await lookUpGym({ serverUrl }, gymCode).catch(explain([404], 'unknown_gym')));
  const { token } = await logInAccount({ serverUrl }, { email, password }).catch(
    explain([401], 'wrong_admin_login'),
  );
  const connection = { serverUrl, token };
  // If this fails the token is forgotten all the same, and the server lets it expire.
  const signOut = () => logOutAccount(connection).catch(() => {});

  // Only an admin may list a gym's machines, so the list is also the proof of the role.
  const machines = await listMachines(connection, gym.id).catch(async (error) => {
    await signOut();
    explain([403, 404], 'not_an_admin', { gym: gym.name })(error);
  });
  return { connection, gym, machines, signOut };
}
