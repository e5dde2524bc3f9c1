import { setTimeout } from 'node:timers/promises';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { createTurns } from '../turns.js';

const HASHES_AT_ONCE_PER_SOURCE = 2;
const REFUSAL_PAUSE_MS = { forEachWaiting: 5, max: 2_000 };

const inSourcesTurn = createTurns(HASHES_AT_ONCE_PER_SOURCE);
let refusalsWaiting = 0;

/** One IPv6 subscriber holds a whole /64, so its addresses count as one source. */
export function sourceOf({ ip }) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

/**
 * Allows `attempts` in each window. Counts are in the database, so all processes agree, and keys
 * are hashed, since people type their password into the ID field.
 */
export function throttle({ db, now }, key, { attempts, windowMs }) {
  const keyHash = hashSecret(JSON.stringify(key));

  function refuse({ expiresAt }) {
    const retryAfterS = Math.max(1, Math.ceil((expiresAt - now()) / 1_000));
    const message = `Too many attempts. Try again in ${retryAfterS} s.`;
    throw new ApiError(429, 'too_many_attempts', message, { retryAfterS });
  }

  return {
    async refuseIfSpent() {
      const spent = await db
        .selectFrom('attempts')
        .select('expiresAt')
        .where('keyHash', '=', keyHash)
        .where('count', '>=', attempts)
        .where('expiresAt', '>', now())
        .executeTakeFirst();
      if (spent) refuse(spent);
    },

    async spend() {
      const fresh = { count: 1, expiresAt: now() + windowMs };
      const unlessExpired = (eb, current, column) =>
        eb
          .case()
          .when('attempts.expiresAt', '>', now())
          .then(current)
          .else(eb.ref(`excluded.${column}`))
          .end();

      const window = await db
        .insertInto('attempts')
        .values({ keyHash, ...fresh })
        .onConflict((conflict) =>
          conflict.column('keyHash').doUpdateSet((eb) => ({
            count: unlessExpired(eb, eb('attempts.count', '+', 1), 'count'),
            expiresAt: unlessExpired(eb, eb.ref('attempts.expiresAt'), 'expiresAt'),
          })),
        )
        .returning(['count', 'expiresAt'])
        .executeTakeFirst();
      if (window.count > attempts) refuse(window);
    },

    reset: () => db.deleteFrom('attempts').where('keyHash', '=', keyHash).execute(),
  };
}

/** A flood asks again as soon as it is answered, so the wider it is, the longer each answer takes. */
async function paceRefusal() {
  refusalsWaiting += 1;
  await setTimeout(
    Math.min(refusalsWaiting * REFUSAL_PAUSE_MS.forEachWaiting, REFUSAL_PAUSE_MS.max),
  );
  refusalsWaiting -= 1;
}

/**
 * Runs `work`, which may hash a password, unless one of the `throttles` is spent. A source's
 * requests take turns, so that a burst cannot all pass the check before the first is counted, nor
 * fill the threads that hash.
 */
export async function unlessThrottled(source, throttles, work) {
  try {
    return await inSourcesTurn(source, async () => {
      await refuseIfAnySpent(throttles);
      return work();
    });
  } catch (error) {
    if (error.status === 429) await paceRefusal();
    throw error;
  }
}

export async function refuseIfAnySpent(throttles) {
  for (const each of throttles) await each.refuseIfSpent();
}
