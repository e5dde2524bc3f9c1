import { bearer, clientFor } from './client.js';
import { PASSWORD, uniqueName } from './world.js';

/** A gym's roster as its admin, its billing system and its new members use it. */
export function rosterOf(api, gym) {
  const path = `/gyms/${gym.id}/roster`;
  const save = (members, more) => gym.admin.post(path, { members, ...more });

  async function newEntry(fields) {
    const { items } = await save([{ externalId: uniqueName('id'), name: 'Eva Rocha', ...fields }]);
    return items[0];
  }

  const tryJoin = (code, loginId = uniqueName('joiner')) =>
    api.anyone.send('POST', '/join', { code, loginId, password: PASSWORD });

  return {
    path,
    save,
    newEntry,
    tryJoin,
    list: async (query = '') => (await gym.admin.get(`${path}?${query}`)).items,

    /** Someone who has claimed a new entry with a new account. */
    async newJoiner(fields) {
      const { externalId, joinCode } = await newEntry(fields);
      const { user, token } = (await tryJoin(joinCode)).body;
      return { ...user, externalId, ...clientFor(api.origin, bearer(token)) };
    },

    async newKey() {
      const { id, token } = await gym.admin.post(`/gyms/${gym.id}/keys`, { name: 'Billing' });
      return { id, token, ...clientFor(api.origin, bearer(token)) };
    },
  };
}
