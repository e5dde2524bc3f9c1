import { Command } from 'commander';
import { withDatabase } from './operator.js';
import { dataOption } from './options.js';

export const rebuildTotalsCommand = new Command('rebuild-totals')
  .description('add up the usage totals afresh from the sessions, with the server stopped')
  .addOption(dataOption)
  .action(async (options) => {
    const { rebuildTotals } = await import('../totals/rebuild.js');
    await withDatabase(options, ({ withoutTimeLimit }) => withoutTimeLimit(rebuildTotals));
    console.log('Rebuilt the totals');
  });
