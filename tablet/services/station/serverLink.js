import { createTablet } from '../api/stationApi.js';

/** The tablet's token, and the one place that learns whether the server still honours it. */
export function createServerLink({ record, secrets, newId }) {
  const storedCredential = secrets.single('station.tabletToken');
  // By gym. An enrolment whose answer was lost is repeated under its id, and so leaves no twin.
  const unfinishedIds = new Map();
  let credential = null;

  function connection() {
    const { config } = record.getState();
    if (!config) return null;
    const { serverUrl, tabletId, gymId } = config;
    // With no token of its own the server refuses the tablet, and an admin can enrol it again.
    const tabletToken = credential?.id === tabletId ? credential.token : undefined;
    return { serverUrl, tabletId, tabletToken, gymId };
  }

  /**
   * Makes a call as this tablet, and stores `patchFor(answer, stored)` if that is given. What comes
   * back after a reset or a new enrolment is no longer about this station, and changes nothing.
   */
  async function call(send, patchFor) {
    const used = connection();
    const change = (patch) =>
      record.change((stored) => stored.config?.tabletId === used.tabletId && patch(stored));
    try {
      const answer = await send(used);
      if (patchFor) await change((stored) => patchFor(answer, stored));
      return answer;
    } catch (error) {
      // If the mark cannot be stored, the server's next refusal brings it back.
      if (error.code === 'tablet_revoked') await change(() => ({ revoked: true })).catch(() => {});
      throw error;
    }
  }

  /** Gets a new token on the admin's word, and resolves with the tablet's new id. */
  async function enrol({ gym, connection: asAdmin }, machineId) {
    if (!unfinishedIds.has(gym.id)) unfinishedIds.set(gym.id, newId());
    const wanted = { id: unfinishedIds.get(gym.id), machineId, replace: true };
    const { id, token } = await createTablet(asAdmin, wanted);
    await storedCredential.write({ id, token });
    credential = { id, token };
    unfinishedIds.delete(gym.id);
    return id;
  }

  return {
    connection,
    call,
    enrol,

    async load() {
      credential = await storedCredential.read();
    },

    forget() {
      credential = null;
      return storedCredential.remove();
    },
  };
}
