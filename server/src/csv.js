import { stringify } from 'csv-stringify/sync';

/** Rows of cells as CSV, in which text such as =1+1 is marked so that no spreadsheet runs it. */
export const toCsv = (rows) =>
  // Where a spreadsheet splits at semicolons or tabs, an unquoted one could start a new cell.
  stringify(rows, { escape_formulas: true, quoted_match: /[;\t]/, cast: { boolean: String } });
