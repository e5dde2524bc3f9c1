// The three places where the app keeps things, each a Map that outlives the app's process.

export const createDisk = () => ({ database: new Map(), files: new Map(), keychain: new Map() });

export const asyncStorageOn = ({ database }) => ({
  getAllKeys: (done) => done(null, [...database.keys()]),
  multiGet: (keys, done) =>
    done(
      null,
      keys.map((key) => [key, database.get(key) ?? null]),
    ),
  multiSet(pairs, done) {
    pairs.forEach(([key, value]) => database.set(key, value));
    done(null);
  },
  multiRemove(keys, done) {
    keys.forEach((key) => database.delete(key));
    done(null);
  },
});

export const secureStoreOn = ({ keychain }) => ({
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});

export function fileSystemOn({ files }) {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    get exists() {
      return files.has(this.uri);
    }
  }

  class FileSystemDirectory extends Entry {
    create() {
      files.set(this.uri, '');
    }
    listAsRecords() {
      const inside = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return inside.map((uri) => ({ uri, isDirectory: false }));
    }
  }

  class FileSystemFile extends Entry {
    async text() {
      return files.get(this.uri);
    }
    write(text) {
      files.set(this.uri, text);
    }
    delete() {
      files.delete(this.uri);
    }
    async move(target, { overwrite } = {}) {
      if (target.exists && !overwrite) throw new Error('Destination already exists');
      target.write(files.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
  }

  return { documentDirectory: 'file:///documents/', FileSystemDirectory, FileSystemFile };
}
