import { Command } from 'commander';
import { dataOption } from './options.js';

export const backupCommand = new Command('backup')
  .description('write a consistent copy of the SQLite database, also while the server runs')
  .argument('<file>', 'the copy to write; it must not exist yet')
  .addOption(dataOption)
  .action(async (file, { data }) => {
    if (process.env.DATABASE_URL) {
      throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
    }
    const { backUpSqlite } = await import('../database/backup.js');
    backUpSqlite(data, file);
    console.log(`Wrote ${file}`);
  });
