import { parseDecimal } from '../numbers.js';

const REQUIRED_COLUMNS = ['t_ms', 'cm'];
// No encoder reports 10,000 times a second, but a 20 Hz file timed in seconds would seem to.
const MIN_MEAN_STEP_MS = 0.1;

/**
 * Reads a `t_ms,cm,kg` CSV into `[{ tMs, cm, kg }]`, or throws an Error that names the line.
 * `parse` is csv-parse's synchronous function, which differs between Node and browsers.
 */
export function readRecording(text, parse) {
  const options = {
    bom: true,
    delimiter: text.trimStart().match(/^.*?([,;\t])/)?.[1] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  };
  // Numbering the lines doubles the time to read a file, so only an error pays for it.
  const [header, ...rows] = parse(text, options).map((cells, index) => ({
    cells,
    line: () => parse(text, { ...options, info: true, to: index + 1 })[index].info.lines,
  }));
  if (!header) throw lineError(1, 'the file is empty; expected the header t_ms,cm,kg');

  const columns = readColumns(header);
  if (rows.length === 0) throw lineError(header.line(), 'no samples follow the header');

  const samples = rows.map((row) => readSample(row, columns));
  checkTimes(samples, rows);
  return samples;
}

function readColumns({ cells, line }) {
  const columns = cells.map((cell) => cell.toLowerCase());
  const named = columns.filter(Boolean);
  // Without kg, another column may be the load under a wrong name, which would silently do no work.
  const hasLoadOrNothingElse = named.includes('kg') || named.length === REQUIRED_COLUMNS.length;
  const isComplete = REQUIRED_COLUMNS.every((column) => named.includes(column));
  if (isComplete && hasLoadOrNothingElse && new Set(named).size === named.length) return columns;
  throw lineError(line(), `expected the header t_ms,cm,kg, found ${quote(cells.join(','))}`);
}

function checkTimes(samples, rows) {
  const back = samples.findIndex(({ tMs }, index) => tMs < samples[index - 1]?.tMs);
  if (back !== -1) {
    const [from, to] = [samples[back - 1].tMs, samples[back].tMs];
    throw lineError(rows[back].line(), `t_ms goes back from ${from} to ${to}`);
  }
  const meanStepMs = (samples.at(-1).tMs - samples[0].tMs) / (samples.length - 1);
  if (meanStepMs < MIN_MEAN_STEP_MS) {
    throw lineError(
      rows[1].line(),
      't_ms barely advances; it must be in milliseconds, not seconds',
    );
  }
}

function readSample({ cells, line }, columns) {
  // Decimal commas in a comma-separated file would otherwise be read as the next column.
  if (cells.slice(columns.length).some(Boolean)) {
    throw lineError(line(), `${cells.length} values, but the header has ${columns.length} columns`);
  }
  const cellOf = (column) => cells[columns.indexOf(column)] ?? '';
  const numberIn = (column) => {
    const value = parseNumber(cellOf(column));
    if (Number.isFinite(value)) return value;
    throw lineError(line(), `${column} must be a number, found ${quote(cellOf(column))}`);
  };
  return { tMs: numberIn('t_ms'), cm: numberIn('cm'), kg: cellOf('kg') ? numberIn('kg') : null };
}

/** Programs write very small readings as 1.5e-05. */
function parseNumber(cell) {
  const [digits, exponent = 0] = cell.split(/e(?=[+-]?\d+$)/i);
  return parseDecimal(digits) * 10 ** exponent;
}

const quote = (text) => JSON.stringify(text.slice(0, 40));

const lineError = (line, problem) => new Error(`Line ${line}: ${problem}`);
