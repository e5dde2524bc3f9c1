import { Command } from 'commander';
import { databaseLocation, dataOption } from './options.js';

export const backupCommand = new Command('backup')
  .description('write a consistent copy of the database to one file, also while the server runs')
  .argument('<file>', 'the copy to write; it must not exist yet')
  .addOption(dataOption)
  .action(async (file, options) => {
    const { backUp } = await import('../database/backup.js');
    await backUp(databaseLocation(options), file);
    console.log(`Wrote ${file}`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty SQLite or PostgreSQL database from a backup of either')
  .argument('<file>', 'what `backup` wrote')
  .addOption(dataOption)
  .action(async (file, options) => {
    const { restore } = await import('../database/backup.js');
    await restore(file, databaseLocation(options));
    console.log(`Restored ${file}`);
  });
