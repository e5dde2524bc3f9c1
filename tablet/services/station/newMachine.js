import { createMachine, updateMachine } from '../api/stationApi.js';

const keyFor = (gymId) => `station.newMachineId.${gymId}`;

/**
 * Makes the machine that an onboarding describes. Its id is stored before the server hears of it,
 * so an attempt that a lost answer or a restart cut short is finished later, and not doubled.
 */
export async function addMachine({ records, newId }, admin, { name, functions }) {
  const { connection, gym } = admin;
  const earlierId = await records.read(keyFor(gym.id));
  const id = earlierId ?? newId();

  if (earlierId) {
    try {
      return await updateMachine(connection, { id, name, functions });
    } catch (error) {
      const neverArrived = error.status === 404 && !error.isOffline;
      if (!neverArrived) throw error;
    }
  }
  await records.write(keyFor(gym.id), id);
  return createMachine(connection, { id, gymId: gym.id, name, functions });
}

export const forgetNewMachine = (records, gymId) => records.remove(keyFor(gymId));
