import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = new URL('../../locales/', import.meta.url);

const wordsOf = (language) =>
  Object.fromEntries(
    readdirSync(new URL(language, FOLDER)).map((file) => [
      path.parse(file).name,
      JSON.parse(readFileSync(new URL(`${language}/${file}`, FOLDER), 'utf8')),
    ]),
  );

export const LANGUAGES = readdirSync(FOLDER);

/** Each language's words, by its code. */
export const readTranslations = () =>
  Object.fromEntries(LANGUAGES.map((language) => [language, wordsOf(language)]));
