import { Command } from 'commander';
import { askPassword, withDatabase } from './operator.js';
import { dataOption } from './options.js';

export const userCommand = new Command('user').description('manage accounts');

userCommand
  .command('reset-password')
  .description('set a new password and sign the account out everywhere')
  .argument('<id>', 'login ID, email or user id')
  .addOption(dataOption)
  .action(async (id, options) => {
    const { findAccount, findUser, setPassword } = await import('../accounts/users.js');

    await withDatabase(options, async (context) => {
      const user = (await findAccount(context, id)) ?? (await findUser(context, id));
      if (!user) throw new Error(`No account is called ${id} in ${context.description}.`);

      const password = await askPassword(`New password for ${user.loginId}:`);
      await setPassword(context, user.id, password);
      console.log(`${user.loginId} has a new password and is signed out everywhere.`);
    });
  });
