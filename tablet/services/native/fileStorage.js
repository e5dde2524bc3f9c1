import { Directory, File, Paths } from 'expo-file-system';

// A file is written in place, so a kill would leave half of it. Each is written whole under this
// ending first, and is read from there if the kill came while it was replacing the old one.
const DRAFT = '.draft';

const folder = () => new Directory(Paths.document, 'records');
const filesOf = (key) => [new File(folder(), key), new File(folder(), key + DRAFT)];
const existingFilesOf = (key) => filesOf(key).filter(({ exists }) => exists);

/** A key-value store of one file a key, which shares nothing with AsyncStorage's database. */
export const fileStorage = {
  getItem: async (key) => existingFilesOf(key)[0]?.text() ?? null,

  async getAllKeys() {
    const files = folder().exists ? folder().list() : [];
    return [...new Set(files.map(({ name }) => name.replace(DRAFT, '')))];
  },

  async setItem(key, text) {
    const [file, draft] = filesOf(key);
    folder().create({ idempotent: true });
    draft.write(text);
    await draft.move(file, { overwrite: true });
  },

  removeItem: async (key) => existingFilesOf(key).forEach((file) => file.delete()),
};
