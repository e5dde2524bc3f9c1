import { readTable } from '../readTable.js';
import { searchable } from '../spelling.js';
import { dateReaderFor } from './dateColumn.js';

const LAYOUT = {
  columns: {
    member_id: [/^member ?id$/, /^(member|membership) (id|no|number)$/, /^external ?id$/, /^id$/],
    name: [/^name$/, /^(full|member) ?name$/],
    role: [/^role$/],
    active: [/^active$/, /^is active$/],
    ends_on: [
      /^ends ?on\b/,
      /^(end|expiry|expiration) date\b/,
      /^(ends|expires|expires on|expiry)$/,
    ],
  },
  required: ['member_id', 'name'],
};

/** The file's column for each field of a roster entry. */
export const COLUMN_OF = {
  externalId: 'member_id',
  name: 'name',
  role: 'role',
  active: 'active',
  endsOn: 'ends_on',
};

// A spreadsheet saves TRUE and FALSE in its own language.
const YES = ['yes', 'y', 'true', '1', 'active', 'sim', 'si', 'verdadeiro', 'verdadero'];
const NO = ['no', 'n', 'false', '0', 'inactive', 'nao', 'falso'];

function readFlag(text) {
  const word = searchable(text);
  if (YES.includes(word)) return { value: true };
  return NO.includes(word) ? { value: false } : { problem: 'must be yes, no, true or false' };
}

/** ="00417" and '00417 are how people and programs keep a spreadsheet from dropping the zeros. */
function readId(text) {
  if (/^\d[.,]\d+E\+\d+$/i.test(text)) {
    return {
      value: text,
      problem: 'has lost digits in a spreadsheet. Format the column as text and save again',
    };
  }
  return { value: text.replace(/^="(.*)"$/, '$1').replace(/^'/, '') };
}

/** A blank role or `active` leaves the stored one alone. A blank end date means that there is none. */
const cellReaders = (readDate) => ({
  externalId: readId,
  name: (text) => ({ value: text.replace(/\s+/g, ' ') }),
  role: (text) => (text ? { value: text.toLowerCase() } : {}),
  active: (text) => (text ? readFlag(text) : {}),
  endsOn: (text) => (text ? readDate(text) : { value: null }),
});

/**
 * Reads a CSV file of members. Gives its `rows` as the table reader does, an entry for each, the
 * `problems` of cells that could not be read, each `{ index, field, problem }`, and `otherTitles`.
 */
export async function readRosterFile(file, dateOrder) {
  const rows = [];
  const { otherTitles } = await readTable(file, LAYOUT, (header) => ({
    add(row) {
      // Lists that were printed by the page, or pasted together, repeat their header.
      if (row.cells.member_id !== header.titles.member_id) rows.push(row);
    },
    end: () => header,
  }));

  const dates = rows.map(({ cells }) => cells.ends_on).filter(Boolean);
  const readers = Object.entries(cellReaders(dateReaderFor(dates, dateOrder)));
  const problems = [];

  const entries = rows.map(({ cells, problem: rowProblem }, index) => {
    if (rowProblem) problems.push({ index, problem: rowProblem });
    const entry = {};
    for (const [field, read] of readers) {
      if (!(COLUMN_OF[field] in cells)) continue;
      const { value, problem } = read(cells[COLUMN_OF[field]]);
      if (problem) problems.push({ index, field, problem });
      if (value !== undefined) entry[field] = value;
    }
    return entry;
  });
  return { rows, entries, problems, otherTitles };
}
