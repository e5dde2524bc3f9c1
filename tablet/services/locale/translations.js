// Metro bundles every file in the folder, so a new language needs no line here.
const files = require.context('../../../locales', true, /\.json$/);

/** Each language's words, by its code. */
export const translations = {};
for (const file of files.keys()) {
  const [, language, subject] = file.match(/(\w+)\/(\w+)\.json$/);
  translations[language] = { ...translations[language], [subject]: files(file) };
}
