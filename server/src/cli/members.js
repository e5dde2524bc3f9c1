import { appendFile, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { Command, Option } from 'commander';
import { withDatabase } from './operator.js';
import { dataOption } from './options.js';

const CODES_HEADER = 'member_id,name,join_code\n';

/** Gives `write(text)`. A code is shown only once, so a file of earlier codes is added to. */
async function openCodes(file) {
  const write = file
    ? (text) => appendFile(file, text, { mode: 0o600 })
    : promisify(process.stdout.write).bind(process.stdout);
  await write('');

  const earlier = file ? await readFile(file, 'utf8') : '';
  if (earlier === '') await write(CODES_HEADER);
  else if (!earlier.startsWith(CODES_HEADER) || !earlier.endsWith('\n')) {
    throw new Error(`${file} exists and is not a file of join codes. Choose another name.`);
  }
  return write;
}

const summarise = ({ created, updated, unchanged }) =>
  `${created} created, ${updated} updated, ${unchanged} unchanged`;

async function importMembers(context, file, options) {
  const { toCsv } = await import('../csv.js');
  const { findGymByCode } = await import('../gyms/gyms.js');
  const { prepareImport } = await import('../roster/importFile.js');

  const gym = await findGymByCode(context, options.gym);
  if (!gym) throw new Error(`No gym has the code ${options.gym} in ${context.description}.`);

  const { counts, otherTitles, store } = await prepareImport(context, gym.id, file, options.dates);
  const say = options.codes || options.dryRun ? console.log : console.error;
  if (otherTitles.length > 0)
    console.error(`Columns that were not read: ${otherTitles.join(', ')}`);
  if (options.dryRun)
    return say(`Dry run for ${gym.name}: ${summarise(counts)}. Nothing was stored.`);

  const write = await openCodes(options.codes);
  const stored = await store((entries) =>
    write(toCsv(entries.map(({ externalId, name, joinCode }) => [externalId, name, joinCode]))),
  );
  say(`${gym.name}: ${summarise(stored)}.`);
}

export const membersCommand = new Command('members').description('manage a gym’s roster');

membersCommand
  .command('import')
  .description('add and change roster entries from a spreadsheet, and give new ones a join code')
  .argument('<file>', 'CSV with member_id and name, and optionally role, active and ends_on')
  .requiredOption('--gym <code>', 'the gym’s code')
  .option('--dry-run', 'check and count, but store nothing')
  .option('--codes <file>', 'add the join codes to this file (default: standard output)')
  .addOption(
    new Option('--dates <order>', 'how to read 03/04/2031 where the file does not show it').choices(
      ['day-first', 'month-first'],
    ),
  )
  .addOption(dataOption)
  .action((file, options) =>
    withDatabase(options, (context) => importMembers(context, file, options)),
  );
