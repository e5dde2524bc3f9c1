import { preparedQuery } from '../database/prepared.js';
import { ApiError, forbidden } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { enrolledTablets } from './tablets.js';

// Contact is noted at most this often, so that polling is not a write each time.
const NOTE_CONTACT_EVERY_MS = 60_000;

const tabletByToken = (db, slot) =>
  enrolledTablets(db)
    .select(['tablets.id', 'tablets.machineId', 'machines.gymId', 'gyms.timeZone'])
    .select(['lastSeenAt', 'queueLength', 'replacedAt'])
    .where('tablets.tokenHash', '=', slot('tabletHash'));

const findTablet = preparedQuery(({ db }, slot) => tabletByToken(db, slot));

const findUploader = preparedQuery(({ db }, slot) =>
  tabletByToken(db, slot)
    .leftJoin('workoutTokens as workout', (join) =>
      join
        .on('workout.tokenHash', '=', slot('workoutHash'))
        .onRef('workout.gymId', '=', 'machines.gymId')
        .on('workout.expiresAt', '>', slot('nowMs')),
    )
    .select(['workout.tokenHash', 'workout.userId']),
);

async function admit({ db, now }, tablet, reportedLength) {
  if (!tablet) {
    throw new ApiError(401, 'tablet_revoked', 'The tablet token is missing, unknown or revoked.');
  }
  const queueLength = reportedLength ?? tablet.queueLength;
  if (queueLength !== tablet.queueLength || now() - tablet.lastSeenAt >= NOTE_CONTACT_EVERY_MS) {
    await db
      .updateTable('tablets')
      .set({ lastSeenAt: now(), queueLength })
      .where('id', '=', tablet.id)
      .execute();
  }
}

export async function authenticateTablet(context, { tabletToken = '', queueLength }) {
  const [tablet] = await findTablet(context, { tabletHash: hashSecret(tabletToken) });
  await admit(context, tablet, queueLength);
  return tablet;
}

/** A tablet, and the `workout` token that it sent, or null for an anonymous upload. */
export async function authenticateUploader(context, { tabletToken = '', bearer, queueLength }) {
  const [tablet] = await findUploader(context, {
    tabletHash: hashSecret(tabletToken),
    workoutHash: hashSecret(bearer ?? ''),
    nowMs: context.now(),
  });
  await admit(context, tablet, queueLength);
  if (bearer === undefined) return { tablet, workout: null };

  const { tokenHash, userId } = tablet;
  if (!tokenHash) throw invalidWorkoutToken('is not valid at this gym');
  return { tablet, workout: { tokenHash, userId } };
}

export const invalidWorkoutToken = (problem) =>
  new ApiError(401, 'invalid_token', `The workout token ${problem}.`);

export function requireOwnTablet(tablet, tabletId) {
  if (tablet.id !== tabletId) throw forbidden('tabletId is not the tablet whose token was sent.');
}
