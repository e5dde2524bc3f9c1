import { createRecords } from '../../services/records.js';
import released from '../fixtures/tablet-1.1.0.json';

export const recordsOn = (disk) =>
  createRecords({
    getItem: async (key) => disk.get(key) ?? null,
    getAllKeys: async () => [...disk.keys()],
    setItem: async (key, text) => disk.set(key, text),
    removeItem: async (key) => disk.delete(key),
  });

/** The AsyncStorage of a tablet that ran release 1.1.0. */
export const releasedDisk = () => new Map(Object.entries(released.plain));
