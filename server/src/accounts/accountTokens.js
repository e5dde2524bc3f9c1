import { ACCOUNT_TOKEN_IDLE_MS } from '@gym-station/core/limits';
import { preparedQuery } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { hashSecret, newSecret } from '../secrets.js';

// A token's life is extended at most this often, so that reading is not a write each time.
const EXTEND_EVERY_MS = 60_000;

export const invalidCredentials = () =>
  new ApiError(401, 'invalid_credentials', 'Wrong ID or password.');

/** Refuses if the password has changed since `user` was read, or a sign-in could outlive a reset. */
export async function issueAccountToken({ db, engine, now }, { id, passwordHash }) {
  const token = newSecret();
  const row = db
    .selectFrom('users')
    .select(({ cast, val }) => [
      val(hashSecret(token)).as('tokenHash'),
      'id',
      cast(val(now() + ACCOUNT_TOKEN_IDLE_MS), 'bigint').as('expiresAt'),
    ])
    .where((eb) => eb.and({ id, passwordHash }));
  await db
    .insertInto('accountTokens')
    .columns(['tokenHash', 'userId', 'expiresAt'])
    .expression(engine.lockRows(row))
    .returning('userId')
    .executeTakeFirstOrThrow(invalidCredentials);
  return token;
}

const findToken = preparedQuery(({ db }, slot) =>
  db
    .selectFrom('accountTokens')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', slot('tokenHash'))
    .where('expiresAt', '>', slot('nowMs')),
);

export async function authenticateAccount(context, token = '') {
  const tokenHash = hashSecret(token);
  const [found] = await findToken(context, { tokenHash, nowMs: context.now() });
  if (!found) {
    throw new ApiError(401, 'invalid_token', 'The account token is missing or no longer valid.');
  }

  const expiresAt = context.now() + ACCOUNT_TOKEN_IDLE_MS;
  if (expiresAt - found.expiresAt >= EXTEND_EVERY_MS) {
    await context.db
      .updateTable('accountTokens')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { userId: found.userId, tokenHash };
}

export const revokeAccountToken = ({ db }, tokenHash) =>
  db.deleteFrom('accountTokens').where('tokenHash', '=', tokenHash).execute();
