import { request } from '../../tablet/services/api/http.js';
import { signInAdmin } from '../../tablet/services/station/signInAdmin.js';

/** The demo's admin at one gym, who stays signed in for any number of enrolments. */
export async function adminOf({ origin, demo }, gymCode) {
  const admin = await signInAdmin({ serverUrl: origin, gymCode, ...demo.admin });
  return { ...admin, signOut() {} };
}

/** The same admin, reaching the server at another address. */
export const through = (serverUrl, admin) => ({
  ...admin,
  connection: { ...admin.connection, serverUrl },
});

/** Every session that the server shows to `reader`, across all pages. */
export async function listSessions(reader, filters) {
  const query = new URLSearchParams({ ...filters, limit: 100 });
  const { items, nextCursor } = await request(reader, 'GET', `/sessions?${query}`);
  if (!nextCursor) return items;
  return [...items, ...(await listSessions(reader, { ...filters, cursor: nextCursor }))];
}

export const revoke = (admin, tabletId) =>
  request(admin.connection, 'DELETE', `/tablets/${tabletId}`);

/** The tablets that the server lists on a machine. */
export async function enrolledIds({ connection, gym }, machineId) {
  const { items } = await request(connection, 'GET', `/gyms/${gym.id}/machines?limit=200`);
  return items.find(({ id }) => id === machineId).tablets.map(({ id }) => id);
}
