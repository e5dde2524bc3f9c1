// Numbers as programs and spreadsheets write them: 1.5e-05, −1,25, 1,234.5, 1 234,5.

const MARKS = { '.': ',', ',': '.' };
const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = {
  '.': /^[+-]?[1-9]\d{0,2}([, ']\d{3})+(\.\d*)?$/,
  ',': /^[+-]?[1-9]\d{0,2}([. ']\d{3})+(,\d*)?$/,
};

/** A cell's numeral in plain characters, and any unit typed after it. */
export function splitUnit(cell) {
  if (PLAIN.test(cell)) return [cell, ''];
  const plain = cell.normalize('NFKC').replace(/[−–]/g, '-');
  const [, numeral, unit] = plain.match(/^(.*?)\s*(\p{L}*)$/su);
  return [numeral, unit];
}

/** Whether its one mark could be a decimal mark or stand between thousands, as in 1,234. */
export const isAmbiguous = (numeral) => /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(numeral);

/** The decimal mark that a numeral proves its file to use, if it proves any. */
export function decimalMarkOf(numeral) {
  const marks = numeral.match(/[.,]/g);
  if (!marks || isAmbiguous(numeral)) return null;
  const last = marks.at(-1);
  return marks.at(-2) === last ? MARKS[last] : last;
}

/** NaN for anything that is not a number. */
export function readNumeral(numeral, decimalMark) {
  const isGrouped = GROUPED[decimalMark]?.test(numeral);
  const ungrouped = isGrouped
    ? numeral.replaceAll(MARKS[decimalMark], '').replace(/[ ']/g, '')
    : numeral;
  const plain = ungrouped.replace(',', '.');
  return PLAIN.test(plain) ? Number(plain) : NaN;
}
