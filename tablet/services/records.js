/**
 * JSON values over a key-value backend, each stamped with the format that wrote it. Every kind of
 * record has its own chain of `migrations`: the first turns a value of format 1 into one of format
 * 2, and so on. A record from a newer app, or a damaged one, throws when read and is left alone.
 */
export function createRecords(backend) {
  function single(key, migrations = []) {
    const currentFormat = migrations.length + 1;
    const write = (value) => backend.setItem(key, JSON.stringify({ format: currentFormat, value }));

    async function read() {
      const text = await backend.getItem(key);
      if (text === null) return null;
      const { format, value } = JSON.parse(text);
      if (format === currentFormat) return value;
      if (!migrations[format - 1]) {
        throw new Error(`A record has format ${format}; this app reads up to ${currentFormat}.`);
      }
      const migrated = migrations.slice(format - 1).reduce((old, migrate) => migrate(old), value);
      // What a migration removes must leave the disk too. If this fails, the next read tries again.
      await write(migrated).catch(() => {});
      return migrated;
    }

    return { read, write, remove: () => backend.removeItem(key) };
  }

  function collection(name, migrations) {
    const prefix = `${name}.`;
    const member = (id) => single(prefix + id, migrations);
    return {
      read: (id) => member(id).read(),
      write: (id, value) => member(id).write(value),
      remove: (id) => member(id).remove(),
      ids: async () =>
        (await backend.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
    };
  }

  return { single, collection };
}
