import { createHmac, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import { invalidField } from './errors.js';

/** Cursors are signed with a key that all server processes share, so none can be made up. */
export async function loadCursors(db) {
  const { value: key } = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', 'cursorKey')
    .executeTakeFirstOrThrow();

  const signed = (list, payload) =>
    `${payload}.${createHmac('sha256', key).update(`${list} ${payload}`).digest('base64url')}`;

  return {
    write: (list, values) =>
      signed(list, Buffer.from(JSON.stringify(values)).toString('base64url')),

    read(list, cursor) {
      const [payload] = cursor.split('.');
      const [given, genuine] = [Buffer.from(cursor), Buffer.from(signed(list, payload))];
      if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) {
        throw invalidField('cursor', 'is not one that this list gave out');
      }
      return JSON.parse(Buffer.from(payload, 'base64url'));
    },
  };
}

/**
 * One page of a list, newest first by the `keys` columns, which together are unique.
 * `narrow` confines a query to the page, and `finish` turns its rows into the answer.
 */
export function pager({ cursors }, keys, { limit, cursor }) {
  const list = keys.join();
  const last = cursor && cursors.read(list, cursor);
  const isAfterLast = last && sql`(${sql.join(keys.map(sql.ref))}) < (${sql.join(last)})`;

  return {
    narrow: (query) =>
      keys
        .reduce((ordered, key) => ordered.orderBy(key, 'desc'), query)
        .$if(Boolean(last), (ordered) => ordered.where(isAfterLast))
        .limit(limit + 1),

    finish(rows) {
      const items = rows.slice(0, limit);
      if (rows.length <= limit) return { items, nextCursor: null };
      const lastValues = keys.map((key) => items.at(-1)[key.split('.').at(-1)]);
      return { items, nextCursor: cursors.write(list, lastValues) };
    },
  };
}

/** Runs `query` for one page. `present` turns its rows, if it has any, into its items. */
export async function readPage(context, { query, keys, paging, present = (rows) => rows }) {
  const page = pager(context, keys, paging);
  const { items, nextCursor } = page.finish(await page.narrow(query).execute());
  return { items: items.length > 0 ? await present(items) : [], nextCursor };
}
