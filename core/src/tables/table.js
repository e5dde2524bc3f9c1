// A CSV table as spreadsheets and people save it: under a title, with any separator and spelling.

const SEPARATORS = [',', ';', '\t'];
const LINE_END = /\r\n|\n|\r/g;
const MOST_LINES_ABOVE_HEADER = 200;

const PARSING = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  max_record_size: 65_536,
};

export const quote = (text) => JSON.stringify(text.slice(0, 60));

export const lineError = (line, problem) => new Error(`Line ${line}: ${problem}`);

/** "Member ID", "member_id" and "memberId" all give "member id". */
export const wordsOf = (text) =>
  text
    .normalize('NFKC')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();

/** For each column, where the titles lie that match the first of its patterns to match any. */
function matchTitles(titles, columns) {
  const words = titles.map(wordsOf);
  const placesOf = (pattern) => words.flatMap((each, place) => (pattern.test(each) ? [place] : []));
  return Object.entries(columns)
    .map(([column, patterns]) => [column, patterns.map(placesOf).find(({ length }) => length > 0)])
    .filter(([, places]) => places);
}

/** The first line that names every required column, or else the one that comes nearest. */
function findHeader(lines, { columns, required }, parse) {
  let best = null;
  for (const [index, text] of lines.slice(0, MOST_LINES_ABOVE_HEADER).entries()) {
    for (const delimiter of SEPARATORS) {
      // A title may hold a quote that never closes.
      const [titles = []] = parse(text, { ...PARSING, delimiter, skip_records_with_error: true });
      if (!titles.some(Boolean)) continue;
      const matches = matchTitles(titles, columns);
      const missing = required.filter((name) => !matches.some(([column]) => column === name));
      const header = { index, delimiter, titles, matches, missing };
      if (missing.length === 0) return header;
      if (!best || missing.length < best.missing.length) best = header;
    }
  }
  return best;
}

/**
 * Finds the header in the `start` of a file. `layout.columns` lists, for each column, patterns for
 * the `wordsOf` its title, the surest first. `parse` is csv-parse's synchronous function, which
 * differs between Node and browsers.
 *
 * Parse `text` and the rest of the file with `options`, and give each record to `rowOf`.
 */
export function openTable(start, layout, parse) {
  const lines = start.replace(/^\uFEFF/, '').match(/[^\r\n]*(\r\n|\n|\r|$)/g);
  const expected = `expected the header ${Object.keys(layout.columns).join(',')}`;
  const header = findHeader(lines, layout, parse);
  if (!header) throw lineError(1, `the file is empty; ${expected}`);

  const { index, delimiter, titles, matches, missing } = header;
  const headerLine = index + 1;
  if (missing.length > 0) {
    throw lineError(
      headerLine,
      `${expected}, but ${quote(lines[index].trim())} has no ${missing[0]}`,
    );
  }
  for (const [column, [first, second]] of matches) {
    if (second === undefined) continue;
    const both = `${quote(titles[first])} and ${quote(titles[second])}`;
    throw lineError(headerLine, `both ${both} could be the ${column} column`);
  }

  function cellsOf(record) {
    const cells = {};
    for (const [column, places] of matches) cells[column] = record[places[0]]?.trim() ?? '';
    return cells;
  }

  // csv-parse can number the lines too, but takes twice as long when it does.
  let nextLine = headerLine;

  /** `{ line, cells, problem? }`, or null for the header and for a blank row. */
  function rowOf(record) {
    const line = nextLine;
    const text = record.join('');
    nextLine += 1 + (text.match(LINE_END)?.length ?? 0);
    if (line === headerLine || text.trim() === '') return null;

    // An unquoted comma would otherwise push its cell's second half into the next column.
    const problem = record.slice(titles.length).some(Boolean)
      ? `${record.length} values, but the header has ${titles.length} columns`
      : undefined;
    return { line, cells: cellsOf(record), problem };
  }

  const isUnknown = (title, place) => title && !matches.some(([, [known]]) => known === place);
  return {
    header: {
      line: headerLine,
      delimiter,
      titles: cellsOf(titles),
      otherTitles: titles.filter(isUnknown),
    },
    text: lines.slice(index).join(''),
    options: { ...PARSING, delimiter },
    rowOf,
    /** What the parser's failures come to, now that it tolerates everything else. */
    unreadableRow: () => lineError(nextLine, 'a quote is not closed, or the row is far too long'),
  };
}
