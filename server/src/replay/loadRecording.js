import { readFile } from 'node:fs/promises';
import { readRecording } from '@gym-station/core/simulation';
import { parse } from 'csv-parse/sync';

const FILE_PROBLEMS = { ENOENT: 'No such file', EISDIR: 'This is a folder, not a CSV file' };

export async function loadRecording(file) {
  try {
    return readRecording(await readFile(file, 'utf8'), parse);
  } catch (error) {
    throw new Error(`${file}: ${FILE_PROBLEMS[error.code] ?? error.message}`, { cause: error });
  }
}
