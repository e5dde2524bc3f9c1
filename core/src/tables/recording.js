import { GRAVITY_MPS2 } from '../motion/index.js';
import { toKg } from '../units.js';
import { decimalMarkOf, isAmbiguous, readNumeral, splitUnit } from './numerals.js';
import { lineError, openTable, quote, wordsOf } from './table.js';

// `each` is one of the unit in ms, cm or kg. Only in a small unit can 1,234 be over a thousand.
const unit = (name, spelling, each, isSmall = false) => ({ name, spelling, each, isSmall });

const QUANTITIES = {
  t_ms: {
    names: 't|time|timestamp|time stamp|elapsed|elapsed time|tempo|tiempo',
    units: [unit('ms', 'ms|msec|millis|milliseconds', 1, true), unit('s', 's|secs?|seconds', 1000)],
  },
  cm: {
    names: 'pos|position|displacement|distance|height|travel|posição|posición',
    units: [
      unit('cm', 'cm|centimet(?:er|re)s', 1),
      unit('mm', 'mm|millimet(?:er|re)s', 0.1, true),
      unit('m', 'm|met(?:er|re)s', 100),
    ],
  },
  kg: {
    names: 'load|weight|mass|force|carga|peso',
    units: [
      unit('kg', 'kgs?|kgf|kilograms', 1),
      unit('lb', 'lbs?|lbf|pounds', toKg(1000, 'lb') / 1000, true),
      unit('N', 'n|newtons', 1 / GRAVITY_MPS2, true),
    ],
  },
};

const whole = (pattern) => new RegExp(`^(?:${pattern})$`);

function titlePatterns(column, { names, units }) {
  const anyUnit = units.map(({ spelling }) => spelling).join('|');
  const endsInUsualUnit = `(.+ )?(${units[0].spelling})`;
  return [wordsOf(column), `(${names})( in)? ?(${anyUnit})`, endsInUsualUnit, names].map(whole);
}

export const RECORDING_LAYOUT = {
  columns: Object.fromEntries(
    Object.entries(QUANTITIES).map(([column, each]) => [column, titlePatterns(column, each)]),
  ),
  required: ['t_ms', 'cm'],
};

// No encoder reports 10,000 times a second, but a 20 Hz file timed in seconds would seem to.
const MIN_MEAN_STEP_MS = 0.1;
// Minutes of a recording. A file that has shown no decimal mark by then has none.
const MOST_ROWS_IN_DOUBT = 50_000;

const unitSpelt = (column, text) =>
  QUANTITIES[column].units.find(({ spelling }) => whole(spelling).test(wordsOf(text)));

function unitInTitle(column, title) {
  const { names, units } = QUANTITIES[column];
  const words = wordsOf(title);
  return units.find(({ spelling }) => whole(`(${names}|.+ )?(${spelling})`).test(words));
}

/**
 * Turns the rows under a recording's `header` into calls of `onSample({ tMs, cm, kg })`, in
 * constant memory. `add` and `end` throw an Error that names the line.
 */
export function createRecordingReader(header, onSample) {
  const { titles, otherTitles } = header;
  const columns = Object.keys(titles);
  // It may be the load under a name that we do not know, which would silently do no work.
  if (!titles.kg && otherTitles.length > 0) {
    const problem = `there is no kg column. Rename ${quote(otherTitles[0])} to kg, or remove it`;
    throw lineError(header.line, problem);
  }

  const units = Object.fromEntries(columns.map((each) => [each, unitInTitle(each, titles[each])]));
  let decimalMark = null;
  let isFirstRow = true;
  let rowsInDoubt = [];
  const times = { count: 0, firstMs: null, lastMs: -Infinity };

  function takeUnit(line, column, text) {
    const named = unitSpelt(column, text);
    units[column] ??= named;
    if (named && named === units[column]) return;
    const allowed = units[column] ? [units[column]] : QUANTITIES[column].units;
    const names = allowed.map(({ name }) => name).join(' or ');
    throw lineError(line, `${titles[column]} must be in ${names}, found ${quote(text)}`);
  }

  function numberIn({ line, cells }, column) {
    const [numeral, unitText] = splitUnit(cells[column]);
    const value = readNumeral(numeral, decimalMark ?? (numeral.includes(',') ? ',' : '.'));
    if (!Number.isFinite(value)) {
      throw lineError(line, `${titles[column]} must be a number, found ${quote(cells[column])}`);
    }
    if (unitText && unitText !== units[column]?.name) takeUnit(line, column, unitText);
    if (units[column]) return value * units[column].each;

    const example = quote(`${titles[column]} (${QUANTITIES[column].units[0].name})`);
    throw lineError(header.line, `${titles[column]} has no unit. Give it one, as in ${example}`);
  }

  function emit(row) {
    const tMs = numberIn(row, 't_ms');
    if (tMs < times.lastMs) {
      throw lineError(row.line, `${titles.t_ms} goes back from ${times.lastMs} to ${tMs} ms`);
    }
    times.count += 1;
    times.firstMs ??= tMs;
    times.lastMs = tMs;
    onSample({ tMs, cm: numberIn(row, 'cm'), kg: row.cells.kg ? numberIn(row, 'kg') : null });
  }

  // Where commas separate the cells, no program puts points between thousands.
  const ambiguousCellOf = ({ cells }) =>
    columns
      .filter((column) => units[column]?.isSmall)
      .map((column) => splitUnit(cells[column])[0])
      .find((text) => isAmbiguous(text) && !(header.delimiter === ',' && text.includes('.')));

  function refuseAmbiguity() {
    const [row] = rowsInDoubt;
    const cell = ambiguousCellOf(row);
    const readings = `${Number(cell.replace(/[.,]/, ''))} or ${Number(cell.replace(',', '.'))}`;
    const cure = 'Save the file without thousands separators, or with other than three decimals';
    throw lineError(row.line, `${quote(cell)} is ambiguous: it could be ${readings}. ${cure}`);
  }

  /** Holds rows back from the first 1,234 until some cell shows which mark is the decimal one. */
  function addUnsure(row) {
    const marks = columns.map((column) => decimalMarkOf(splitUnit(row.cells[column])[0]));
    decimalMark = marks.find(Boolean);
    rowsInDoubt.push(row);
    if (decimalMark || !ambiguousCellOf(rowsInDoubt[0])) {
      rowsInDoubt.forEach(emit);
      rowsInDoubt = [];
    } else if (rowsInDoubt.length > MOST_ROWS_IN_DOUBT) refuseAmbiguity();
  }

  const isRowOfUnits = ({ cells }) =>
    columns.every((column) => !/\d/.test(cells[column])) &&
    columns.some((column) => unitSpelt(column, cells[column]));

  return {
    add(row) {
      if (row.problem) throw lineError(row.line, row.problem);
      if (isFirstRow && isRowOfUnits(row)) {
        const given = columns.filter((column) => wordsOf(row.cells[column]));
        for (const column of given) takeUnit(row.line, column, row.cells[column]);
      } else if (decimalMark) emit(row);
      else addUnsure(row);
      isFirstRow = false;
    },

    end() {
      if (rowsInDoubt.length > 0) refuseAmbiguity();
      if (times.count === 0) throw lineError(header.line, 'no samples follow the header');
      if ((times.lastMs - times.firstMs) / (times.count - 1) < MIN_MEAN_STEP_MS) {
        const cure = 'If it is in seconds rather than milliseconds, call the column "Time (s)"';
        throw lineError(header.line, `${titles.t_ms} barely advances. ${cure}`);
      }
    },
  };
}

/** All the samples of a recording that is small enough to hold. `parse` is as for `openTable`. */
export function readRecording(text, parse) {
  const table = openTable(text, RECORDING_LAYOUT, parse);
  const samples = [];
  const reader = createRecordingReader(table.header, (sample) => samples.push(sample));
  parse(table.text, table.options).map(table.rowOf).filter(Boolean).forEach(reader.add);
  reader.end();
  return samples;
}
