const FORMAT = 1;

/** JSON values over a key-value backend, each stamped with the format that wrote it. */
export function createRecords(backend) {
  return {
    async read(key) {
      const text = await backend.getItem(key);
      if (text === null) return null;
      const { format, value } = JSON.parse(text);
      if (format !== FORMAT) {
        throw new Error(`A stored record has format ${format}; this app reads format ${FORMAT}.`);
      }
      return value;
    },
    write: (key, value) => backend.setItem(key, JSON.stringify({ format: FORMAT, value })),
    remove: (key) => backend.removeItem(key),
    keys: async (prefix) => (await backend.getAllKeys()).filter((key) => key.startsWith(prefix)),
  };
}
