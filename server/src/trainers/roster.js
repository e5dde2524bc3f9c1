import { coaching } from '../access.js';
import { membershipsOf } from '../gyms/memberships.js';
import { forbidden } from '../http/errors.js';
import { readPage } from '../http/pages.js';
import { latestFirst } from '../sessions/history.js';
import { namedSessions, sessionJson } from '../sessions/present.js';
import { grantsNaming, withGyms } from './trainers.js';

const coachedBy = (db, trainerId) => coaching(db).where('trainer.userId', '=', trainerId);

/** Each student's last session at each gym shared with the trainer, the latest first. */
function lastSessions(context, trainerId, studentIds) {
  const { db } = context;
  const last = db
    .selectFrom('sessions')
    .select('position')
    .whereRef('sessions.userId', '=', 'student.userId')
    .whereRef('sessions.gymId', '=', 'student.gymId')
    .$call(latestFirst(context))
    .limit(1);
  const positions = coachedBy(db, trainerId)
    .where('grants.studentId', 'in', studentIds)
    .select(last.as('position'));
  return namedSessions(db)
    .where('position', 'in', positions)
    .orderBy('startedAt', 'desc')
    .execute();
}

async function withLastSessions(context, trainerId, grants) {
  const [students, sessions] = await Promise.all([
    withGyms(context, grants, 'trainerId'),
    lastSessions(
      context,
      trainerId,
      grants.map(({ id }) => id),
    ),
  ]);
  return students.map((student) => {
    const last = sessions.find(({ userId }) => userId === student.id);
    return { ...student, lastSession: last ? JSON.parse(sessionJson(last)) : null };
  });
}

export async function listStudents(context, trainerId, paging) {
  const { db } = context;
  const memberships = await membershipsOf(context, trainerId);
  if (!memberships.some(({ role }) => role === 'trainer')) {
    throw forbidden('Only a trainer has students.');
  }
  return readPage(context, {
    query: grantsNaming(db, 'studentId')
      .where('trainerId', '=', trainerId)
      .where('studentId', 'in', coachedBy(db, trainerId).select('student.userId')),
    keys: ['grants.grantedAt', 'grants.studentId'],
    paging,
    present: (grants) => withLastSessions(context, trainerId, grants),
  });
}
