// Letters whose stroke or bar is no accent to Unicode, but is one to whoever searches.
const PLAIN_LETTERS = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text as a search compares it: with no case, accents or doubled spaces. */
export const searchable = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .normalize('NFC');

/** What a row is searched in. No search holds a line break, so none matches across two parts. */
export const searchTextOf = (...parts) => parts.filter(Boolean).map(searchable).join('\n');
