import { randomUUID } from 'node:crypto';
import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { loginKeyOf, loginKeysOf, lowerCase } from '../spelling.js';
import { hashPassword } from './passwords.js';

/** The one spelling under which a code or an email is stored and looked up. */
export const canonical = (typed) => typed.trim().toLowerCase().normalize('NFC');

/** By `column` or login ID. An exact spelling comes first, since old look-alikes are two people. */
async function findBy({ db }, column, typed) {
  const exact = canonical(typed);
  const users = await db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.or({ [column]: exact, loginId: exact, loginKey: loginKeyOf(typed) }))
    .orderBy('twin')
    .execute();
  const withExact = (name) => users.find((user) => user[name] === exact);
  return withExact(column) ?? withExact('loginId') ?? users[0];
}

/** For signing in: by login ID or email. */
export const findAccount = (context, typed) => findBy(context, 'email', typed);

/** For naming somebody: by id or login ID. An email is unverified, so it names nobody. */
export const findUser = (context, typed) => findBy(context, 'id', typed);

async function refuseTakenLoginId({ db }, loginId) {
  const holders = db.selectFrom('users').select('id').where('loginKey', 'in', loginKeysOf(loginId));
  if (await holders.executeTakeFirst()) {
    const message = 'That loginId, or one that looks like it, is taken.';
    throw new ApiError(409, 'login_id_taken', message, { field: 'loginId' });
  }
}

export async function insertUser(context, { loginId, name, email, passwordHash }) {
  await refuseTakenLoginId(context, loginId);
  const user = await context.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      loginId: lowerCase(canonical(loginId)),
      loginKey: loginKeyOf(loginId),
      email: email ? canonical(email) : null,
      name,
      passwordHash,
      createdAt: context.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;

  await refuseTakenLoginId(context, loginId); // Someone may have taken it in the meantime.
  throw new ApiError(409, 'email_taken', 'That email has an account.', { field: 'email' });
}

export const createUser = async (context, { password, ...user }) =>
  insertUser(context, { ...user, passwordHash: await hashPassword(password) });

/** Also ends every other way into the account, except the sign-in with `keptTokenHash`. */
export async function storePasswordHash({ db }, userId, passwordHash, keptTokenHash = '') {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await db
    .deleteFrom('accountTokens')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}

export async function setPassword(outer, userId, password, keptTokenHash) {
  const passwordHash = await hashPassword(password);
  await inTransaction(outer, (context) =>
    storePasswordHash(context, userId, passwordHash, keptTokenHash),
  );
}
