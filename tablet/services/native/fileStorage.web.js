// A browser has no folder of its own. This store is at least apart from AsyncStorage's.
export const fileStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  setItem: async (key, text) => sessionStorage.setItem(key, text),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
