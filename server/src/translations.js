import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = new URL('../../locales/', import.meta.url);

export const LANGUAGES = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.json'))
  .map((file) => path.parse(file).name);

const wordsOf = (language) => JSON.parse(readFileSync(new URL(`${language}.json`, FOLDER), 'utf8'));

/** Each language's words, by its code. */
export const readTranslations = () =>
  Object.fromEntries(LANGUAGES.map((language) => [language, wordsOf(language)]));
