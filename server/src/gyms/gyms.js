import { randomUUID } from 'node:crypto';
import { hashPassword, isPasswordOf } from '../accounts/passwords.js';
import { canonical, findAccount, insertUser } from '../accounts/users.js';
import { inTransaction } from '../database/transaction.js';
import { invalidField } from '../http/errors.js';
import { markTotalsStale, refreshTotals } from '../totals/rebuild.js';
import { lockGym, moveEndsTo, saveMembership } from './memberships.js';

const canonicalCode = (code) => canonical(code).toUpperCase();

export const findGymByCode = ({ db }, code) =>
  db.selectFrom('gyms').selectAll().where('code', '=', canonicalCode(code)).executeTakeFirst();

// A name that is well spelt stays, since Intl gives back old ones such as Asia/Calcutta.
const AREA_AND_PLACE = /^[A-Z][a-z]+(\/[A-Z][a-z][\w-]*)+$/;

function canonicalTimeZone(timeZone) {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    const isRenamed = known.toLowerCase() !== timeZone.toLowerCase();
    return isRenamed && AREA_AND_PLACE.test(timeZone) ? timeZone : known;
  } catch {
    throw invalidField('timeZone', `must be a name such as Europe/Lisbon, not ${timeZone}`);
  }
}

/** The email's name part, numbered if it is taken. Cut short, it can never look like an id. */
async function freeLoginId(context, email) {
  const [namePart] = /[\p{L}\p{N}][\p{L}\p{N}._-]{1,29}(?=.*@)/u.exec(email) ?? ['admin'];
  let loginId = namePart;
  for (let n = 2; await findAccount(context, loginId); n += 1) loginId = `${namePart}${n}`;
  return loginId;
}

export async function createGym(outer, details) {
  const { name, code, timeZone, language, weightUnit, adminEmail: email, password } = details;
  const gym = {
    id: randomUUID(),
    name,
    code: canonicalCode(code),
    timeZone: canonicalTimeZone(timeZone),
    language,
    weightUnit,
    createdAt: outer.now(),
  };

  // Anyone can sign up with any email, so only the password shows that the account is theirs.
  const existing = await findAccount(outer, email);
  if (existing && !(await isPasswordOf(existing, password))) {
    throw new Error(`${email} already has an account, and that is not its password.`);
  }
  const passwordHash = await hashPassword(password);

  return inTransaction(outer, async (context) => {
    if (await findGymByCode(context, code)) throw new Error(`The code ${gym.code} is taken.`);
    await context.db.insertInto('gyms').values(gym).execute();

    const loginId = await freeLoginId(context, email);
    const admin =
      existing ?? (await insertUser(context, { loginId, name: loginId, email, passwordHash }));
    await saveMembership(context, { gymId: gym.id, userId: admin.id, role: 'admin' });
    return { gym, admin };
  });
}

export async function changeGym(outer, gymId, change) {
  const timeZone = change.timeZone && canonicalTimeZone(change.timeZone);

  const changed = await inTransaction(outer, async (context) => {
    const before = await lockGym(context, gymId);
    const fields = { ...change, timeZone: timeZone ?? before.timeZone };
    await context.db.updateTable('gyms').set(fields).where('id', '=', gymId).execute();
    if (fields.timeZone !== before.timeZone) {
      await moveEndsTo(context, gymId, timeZone);
      await markTotalsStale(context, gymId);
    }
    return { ...before, ...fields };
  });
  if (timeZone) await refreshTotals(outer);
  return changed;
}
