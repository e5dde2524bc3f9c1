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
    'IANA time zone that decides the gym’s days (default: this computer’s)',
  )
  .option('--language <code>', 'language of its stations', 'en')
  .option('--weight-unit <unit>', 'kg or lb, as its stacks are marked', 'kg')
  .addOption(dataOption)
  .action(async (options) => {
    const { createGym } = await import('../gyms/gyms.js');
    const { NewGym } = await import('../gyms/schemas.js');
    const { checked } = await import('../http/validation.js');
    const { computerTimeZone } = await import('../time.js');

    const details = checked(NewGym, { timeZone: computerTimeZone(), ...options });
    const password = await askPassword(`Password for ${details.adminEmail}:`);

    await withDatabase(options, async (context) => {
      const { gym, admin } = await createGym(context, { ...details, password });
      console.log(`Created ${gym.name}: code ${gym.code}, time zone ${gym.timeZone}, id ${gym.id}`);
      console.log(`Its admin signs in as ${admin.email} or ${admin.loginId}`);
      console.log(`It is stored in ${context.description}`);
    });
  });
