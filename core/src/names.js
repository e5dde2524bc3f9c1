// Names of machines and functions, which different people type on different keyboards.

const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** A name as it is stored: on one line, with single spaces. */
export const tidyName = (name) =>
  name.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

const folded = (name) => tidyName(name.normalize('NFKD').replace(ACCENTS, '')).toLowerCase();

/** Case, accents and spacing do not tell two names apart. */
export const isSameName = (a, b) => folded(a) === folded(b);

/** Whether `text` holds every word of `search`, in any order. */
export function matchesSearch(text, search) {
  const searched = folded(text);
  return folded(search)
    .split(' ')
    .every((word) => searched.includes(word));
}

// Numbers of one length sort as text does.
const sortKey = (name) => folded(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Things that have a `name`, in the order that people count: "Row 2" before "Row 10". */
export const inNaturalOrder = (things) =>
  things
    .map((thing) => ({ thing, key: sortKey(thing.name) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ thing }) => thing);
