const files = new Map();

// Only Android's AsyncStorage deletes itself, so the demo's second copies need not outlive the page.
export const fileStorage = {
  getItem: async (key) => files.get(key) ?? null,
  getAllKeys: async () => [...files.keys()],
  setItem: async (key, text) => void files.set(key, text),
  removeItem: async (key) => void files.delete(key),
};
