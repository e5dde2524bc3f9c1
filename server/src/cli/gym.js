import { Command } from 'commander';
import { askPassword, withDatabase } from './operator.js';
import { dataOption } from './options.js';

export const gymCommand = new Command('gym').description('manage gyms');

gymCommand
  .command('create')
  .description('make a gym and its admin; asks for a password unless GYM_STATION_PASSWORD is set')
  .requiredOption('--name <name>', 'name shown on its tablets')
  .requiredOption('--code <code>', 'short code typed when a tablet is set up')
  .requiredOption('--admin-email <email>', 'email of a new or existing account')
  .option(
    '--time-zone <zone>',
    'IANA time zone that decides the gym’s days',
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  )
  .addOption(dataOption)
  .action(async (options) => {
    const { createGym } = await import('../gyms/gyms.js');
    const { NewGym } = await import('../gyms/schemas.js');
    const { checked } = await import('../http/validation.js');

    const password = await askPassword(`Password for ${options.adminEmail}:`);
    const newGym = checked(NewGym, { ...options, password });
    const { gym, admin } = await withDatabase(options, (context) => createGym(context, newGym));
    console.log(`Created ${gym.name}: code ${gym.code}, time zone ${gym.timeZone}, id ${gym.id}`);
    console.log(`Its admin signs in as ${admin.email} or ${admin.loginId}`);
  });
