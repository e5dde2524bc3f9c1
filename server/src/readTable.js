import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { openTable } from '@gym-station/core/tables';
import { CsvError, parse } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';

const FILE_PROBLEMS = {
  ENOENT: 'No such file',
  EISDIR: 'This is a folder, not a CSV file',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'This is not UTF-8 text. Save it as "CSV UTF-8"',
};

async function streamRows(file, layout, readerFor) {
  const chunks = Readable.toWeb(createReadStream(file), { strategy: { highWaterMark: 1 } })
    .pipeThrough(new TextDecoderStream('utf-8', { fatal: true }))
    .values();
  const { value: start = '' } = await chunks.next();
  const table = openTable(start, layout, parseWhole);
  const reader = readerFor(table.header);

  async function* fromHeaderOn() {
    yield table.text;
    yield* chunks;
  }
  const parser = parse(table.options).on('data', (record) => {
    try {
      const row = table.rowOf(record);
      if (row && !parser.destroyed) reader.add(row);
    } catch (error) {
      parser.destroy(error);
    }
  });
  await pipeline(fromHeaderOn, parser).catch((error) => {
    throw error instanceof CsvError ? table.unreadableRow() : error;
  });
  return reader.end();
}

/**
 * Streams a CSV file through `readerFor(header)`, which gives `{ add(row), end() }`, and resolves
 * with what `end` returns. `layout`, `header` and `row` are those of core's `openTable`.
 */
export const readTable = (file, layout, readerFor) =>
  streamRows(file, layout, readerFor).catch((error) => {
    throw new Error(`${file}: ${FILE_PROBLEMS[error.code] ?? error.message}`, { cause: error });
  });
