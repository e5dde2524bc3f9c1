// Metro bundles every file in the folder, so a new language needs no line here.
const files = require.context('../../../locales', false, /\.json$/);

/** Each language's words, by its code. */
export const translations = Object.fromEntries(
  files.keys().map((file) => [file.slice('./'.length, -'.json'.length), files(file)]),
);
