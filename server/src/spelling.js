import unhomoglyph from 'unhomoglyph';

const NOT_ASCII = /\P{ASCII}/gu;

/** Lower case in which Turkish İ is a plain i, where JavaScript would add a second dot. */
export const lowerCase = (text) => text.toLowerCase().replaceAll('i\u0307', 'i');

/** Cyrillic н looks like no Latin letter, but case is ignored and its capital looks like H. */
function lookAlikeOf(letter) {
  const shapes = [letter, letter.toUpperCase()].map((each) => unhomoglyph(each).toLowerCase());
  return shapes.find((shape) => /^\p{ASCII}+$/u.test(shape)) ?? shapes[0];
}

/**
 * What login IDs that could pass for each other have in common, by Unicode's list of confusable
 * letters. Accents still tell IDs apart, and so does all of ASCII, where the list would join 1 with
 * l and m with rn. Keys are stored, so a change here needs a migration.
 */
export const loginKeyOf = (loginId) =>
  lowerCase(loginId.trim().normalize('NFKD').toUpperCase())
    .replaceAll('ς', 'σ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(NOT_ASCII, lookAlikeOf);

/** Also the key of the ID as its capitals look: Greek Ν passes for N, and its small ν for v. */
export const loginKeysOf = (loginId) =>
  [loginId, loginId.replace(/\p{Script=Greek}/gu, unhomoglyph)].map(loginKeyOf);

// Letters whose stroke or bar is no accent to Unicode, but is one to whoever searches.
const PLAIN_LETTERS = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text as a search compares it: with no case, accents or doubled spaces. */
export const searchable = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NOT_ASCII, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .normalize('NFC');

/** What a row is searched in. No search holds a line break, so none matches across two parts. */
export const searchTextOf = (...parts) => parts.filter(Boolean).map(searchable).join('\n');
