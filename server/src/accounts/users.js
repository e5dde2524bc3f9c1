import { randomUUID } from 'node:crypto';
import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { hashPassword } from './passwords.js';

/** The one spelling under which a login ID or an email is stored and looked up. */
export const canonical = (typed) => typed.trim().toLowerCase().normalize('NFC');

const userWhere = ({ db }, condition) =>
  db.selectFrom('users').selectAll().where(condition).executeTakeFirst();

/** For signing in: by login ID or email. */
export const findAccount = (context, typed) =>
  userWhere(context, (eb) => eb.or({ loginId: canonical(typed), email: canonical(typed) }));

/** For naming somebody: by id or login ID. An email is unverified, so it names nobody. */
export const findUser = (context, typed) =>
  userWhere(context, (eb) => eb.or({ id: canonical(typed), loginId: canonical(typed) }));

export async function insertUser(context, { loginId, name, email, passwordHash }) {
  const user = await context.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      loginId: canonical(loginId),
      email: email ? canonical(email) : null,
      name,
      passwordHash,
      createdAt: context.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;

  throw (await findAccount(context, loginId))
    ? new ApiError(409, 'login_id_taken', 'That loginId is taken.', { field: 'loginId' })
    : new ApiError(409, 'email_taken', 'That email has an account.', { field: 'email' });
}

export const createUser = async (context, { password, ...user }) =>
  insertUser(context, { ...user, passwordHash: await hashPassword(password) });

/** Also signs the account out everywhere, except where `keptTokenHash` is in use. */
export async function setPassword(context, userId, password, keptTokenHash = '') {
  const passwordHash = await hashPassword(password);
  await inTransaction(context, async ({ db }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db
      .deleteFrom('accountTokens')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', keptTokenHash)
      .execute();
  });
}
