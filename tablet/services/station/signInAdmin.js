import { ApiError } from '../api/ApiError.js';
import { listMachines, logInAccount, logOutAccount, lookUpGym } from '../api/stationApi.js';

/**
 * Signs a gym's admin in, for as long as one job takes. The gym is given by `gymCode`, or as `gym`
 * on a tablet that already has one. The token is only ever in memory; call `signOut` when done.
 */
export async function signInAdmin({ serverUrl, gymCode, gym, email, password }) {
  const adminsGym = gym ?? (await findGym(serverUrl, gymCode));
  const { token } = await logInAccount({ serverUrl }, { email, password });
  const connection = { serverUrl, token };
  // If this fails the token is forgotten all the same, and the server lets it expire.
  const signOut = () => logOutAccount(connection).catch(() => {});

  try {
    // Only an admin may list a gym's machines, so the list is also the proof of the role.
    const machines = await listMachines(connection, adminsGym.id);
    return { connection, gym: adminsGym, machines, signOut };
  } catch (error) {
    await signOut();
    if (![403, 404].includes(error.status) || error.isOffline) throw error;
    const message = `This account is not an admin of ${adminsGym.name}.`;
    throw new ApiError({ code: 'not_admin', message, status: error.status });
  }
}

async function findGym(serverUrl, code) {
  try {
    return await lookUpGym({ serverUrl }, code);
  } catch (error) {
    if (error.status !== 404 || error.isOffline) throw error;
    const message = 'No gym on this server has that code.';
    throw new ApiError({ code: 'unknown_gym', message, status: error.status });
  }
}
