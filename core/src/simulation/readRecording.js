import { parseDecimal } from '../numbers.js';

const REQUIRED_COLUMNS = ['t_ms', 'cm'];

/**
 * Reads a `t_ms,cm,kg` CSV into `[{ tMs, cm, kg }]`, or throws an Error that names the line.
 * `parse` is csv-parse's synchronous function, which differs between Node and browsers.
 */
export function readRecording(text, parse) {
  const [header, ...rows] = parse(text, {
    bom: true,
    delimiter: /^.*;/.test(text.trimStart()) ? ';' : ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  }).map(({ record, info }) => ({ cells: record, line: info.lines }));
  if (!header) throw lineError(1, 'the file is empty; expected the header t_ms,cm,kg');

  const columns = readColumns(header);
  if (rows.length === 0) throw lineError(header.line, 'no samples follow the header');

  let previousMs = -Infinity;
  return rows.map((row) => {
    const sample = readSample(row, columns);
    if (sample.tMs < previousMs) {
      throw lineError(row.line, `t_ms goes back from ${previousMs} to ${sample.tMs}`);
    }
    previousMs = sample.tMs;
    return sample;
  });
}

function readColumns({ cells, line }) {
  const columns = cells.map((cell) => cell.toLowerCase());
  if (!REQUIRED_COLUMNS.every((column) => columns.includes(column))) {
    throw lineError(line, `expected the header t_ms,cm,kg, found ${quote(cells.join(','))}`);
  }
  return columns;
}

function readSample({ cells, line }, columns) {
  // Decimal commas in a comma-separated file would otherwise be read as the next column.
  if (cells.slice(columns.length).some(Boolean)) {
    throw lineError(line, `${cells.length} values, but the header has ${columns.length} columns`);
  }
  const cellOf = (column) => cells[columns.indexOf(column)] ?? '';
  const numberIn = (column) => {
    const value = parseDecimal(cellOf(column));
    if (Number.isFinite(value)) return value;
    throw lineError(line, `${column} must be a number, found ${quote(cellOf(column))}`);
  };
  return { tMs: numberIn('t_ms'), cm: numberIn('cm'), kg: cellOf('kg') ? numberIn('kg') : null };
}

const quote = (text) => JSON.stringify(text.slice(0, 40));

const lineError = (line, problem) => new Error(`Line ${line}: ${problem}`);
