import { createMachine } from '../api/stationApi.js';

const keyFor = (gymId) => `station.newMachineId.${gymId}`;

const isInService = ({ tablets }) => tablets.some(({ lastSeenAt }) => lastSeenAt !== null);

/**
 * Makes the machine that an onboarding describes. Its id is stored before the server hears of it,
 * so an attempt that a lost answer or a restart cut short is finished later, and not doubled.
 */
export async function addMachine({ records, newId }, admin, { name, functions }) {
  const { connection, gym, machines } = admin;
  const earlierId = await records.read(keyFor(gym.id));
  // Once another tablet has taken the unfinished machine over, it is no longer ours to rewrite.
  const isTaken = machines.some((machine) => machine.id === earlierId && isInService(machine));
  const id = earlierId === null || isTaken ? newId() : earlierId;

  await records.write(keyFor(gym.id), id);
  return createMachine(connection, { id, gymId: gym.id, name, functions });
}

export const forgetNewMachine = (records, gymId) => records.remove(keyFor(gymId));
