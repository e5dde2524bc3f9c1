import { randomUUID } from 'node:crypto';
import { notFound } from '../http/errors.js';
import { readPage } from '../http/pages.js';
import { hashSecret, newSecret } from '../secrets.js';
import { toIso } from '../time.js';

const presentKey = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

export async function issueGymKey({ db, now }, gymId, name) {
  const token = newSecret();
  const key = { id: randomUUID(), gymId, name, tokenHash: hashSecret(token), createdAt: now() };
  await db.insertInto('gymKeys').values(key).execute();
  return { ...presentKey(key), token };
}

export const findGymKey = ({ db }, token = '') =>
  db
    .selectFrom('gymKeys')
    .select(['id', 'gymId'])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();

export const listGymKeys = (context, gymId, paging) =>
  readPage(context, {
    query: context.db
      .selectFrom('gymKeys')
      .select(['id', 'name', 'createdAt'])
      .where('gymId', '=', gymId),
    keys: ['gymKeys.createdAt', 'gymKeys.id'],
    paging,
    present: (rows) => rows.map(presentKey),
  });

export async function revokeGymKey({ db }, gymId, id) {
  const revoked = await db
    .deleteFrom('gymKeys')
    .where((eb) => eb.and({ gymId, id }))
    .returning('id')
    .executeTakeFirst();
  if (!revoked) throw notFound('key');
}
