import { databaseLocation } from './options.js';

/** Runs one operator's task beside a server that may be running, and closes the database. */
export async function withDatabase(options, task) {
  const { openDatabase } = await import('../database/open.js');
  const database = await openDatabase(databaseLocation(options));
  try {
    return await task({ ...database, now: Date.now });
  } finally {
    await database.close();
  }
}

async function checkedPassword(password) {
  const { NewPassword } = await import('../accounts/schemas.js');
  const { object } = await import('../http/schemas.js');
  const { checked } = await import('../http/validation.js');
  return checked(object({ password: NewPassword }), { password }).password;
}

/** A password is never an argument, since shell history and process lists would show it. */
export async function askPassword(message) {
  if (process.env.GYM_STATION_PASSWORD) return checkedPassword(process.env.GYM_STATION_PASSWORD);
  if (!process.stdin.isTTY) {
    throw new Error('There is no terminal to ask for a password on. Set GYM_STATION_PASSWORD.');
  }
  const { default: prompt } = await import('@inquirer/password');
  const password = await checkedPassword(await prompt({ message, mask: true }));
  if (password !== (await prompt({ message: 'Once more:', mask: true }))) {
    throw new Error('The two passwords differ.');
  }
  return password;
}
