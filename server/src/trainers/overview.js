// A trainer's students and how their week went, counting only the gyms at which the grant is in force.
import { millisecondsInDay } from 'date-fns/constants';
import { coaching } from '../access.js';
import { membershipsOf } from '../gyms/memberships.js';
import { forbidden } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { readPage } from '../http/pages.js';
import { summariesAt } from '../sessions/present.js';
import { grantsNaming, withGyms } from './trainers.js';

export const RECENT_DAYS = 7;
export const ABSENT_DAYS = 14;

const NOTHING_RECENT = { sessions: 0, reps: 0, plannedSessions: 0, metTargets: 0, newRecords: 0 };

const coachedBy = (context, trainerId) => coaching(context).where('trainer.userId', '=', trainerId);

const ofThatStudentAndGym = (results) =>
  results
    .whereRef('results.userId', '=', 'coached.userId')
    .whereRef('results.gymId', '=', 'coached.gymId');

/** For each student and gym: the last session, and the last one that followed a plan. */
function selectLatest({ db }, coached) {
  const last = ofThatStudentAndGym(db.selectFrom('results'))
    .orderBy('startedAt', 'desc')
    .orderBy('position', 'desc')
    .limit(1);
  const planned = last.where('metTargets', 'is not', null);
  return db
    .selectFrom(coached)
    .select([
      'userId',
      last.select('position').as('position'),
      last.select('startedAt').as('lastAt'),
    ])
    .select([planned.select('startedAt').as('plannedAt'), planned.select('metTargets').as('met')])
    .execute();
}

const selectRecent = ({ db, now }, coached) =>
  ofThatStudentAndGym(db.selectFrom(coached).crossJoin('results'))
    .where('startedAt', '>', now() - RECENT_DAYS * millisecondsInDay)
    .select(({ fn, lit }) => [
      'coached.userId',
      fn.countAll().as('sessions'),
      fn.sum('reps').as('reps'),
      fn.count('metTargets').as('plannedSessions'),
      fn.coalesce(fn.sum('metTargets'), lit(0)).as('metTargets'),
      fn.sum('isNewRecord').as('newRecords'),
    ])
    .groupBy('coached.userId')
    .execute();

/** Each student's row with the latest `time`. */
function latestOfEach(rows, time) {
  const inOrder = rows.filter((row) => row[time] !== null).sort((a, b) => a[time] - b[time]);
  return byStudent(inOrder);
}

const byStudent = (rows) => new Map(rows.map((row) => [row.userId, row]));

async function withTraining(context, trainerId, grants) {
  const coached = coachedBy(context, trainerId)
    .where(
      'grants.studentId',
      'in',
      grants.map(({ id }) => id),
    )
    .select(['student.userId', 'student.gymId'])
    .as('coached');
  const [students, latest, recents] = await Promise.all([
    withGyms(context, grants, 'trainerId'),
    selectLatest(context, coached),
    selectRecent(context, coached).then(byStudent),
  ]);
  const [lasts, lastPlanned] = [latestOfEach(latest, 'lastAt'), latestOfEach(latest, 'plannedAt')];
  const positions = Array.from(lasts.values(), ({ position }) => position);
  const lastSessions = byStudent(await summariesAt(context, trainerId, positions));
  const presentFromMs = context.now() - ABSENT_DAYS * millisecondsInDay;

  return students.map((student) => {
    const { newRecords, userId, ...recent } = recents.get(student.id) ?? NOTHING_RECENT;
    const last = lastSessions.get(student.id);
    const flags = {
      absent: !(lasts.get(student.id)?.lastAt > presentFromMs),
      missed_targets: lastPlanned.get(student.id)?.met === 0,
      new_record: newRecords > 0,
    };
    return {
      ...student,
      lastSession: last ?? null,
      recent,
      flags: Object.keys(flags).filter((flag) => flags[flag]),
    };
  });
}

export const listStudents = longRead(import.meta, async (context, trainerId, paging) => {
  const memberships = await membershipsOf(context, trainerId);
  if (!memberships.some(({ role }) => role === 'trainer')) {
    throw forbidden('Only a trainer has students.');
  }
  const page = await readPage(context, {
    query: grantsNaming(context, 'studentId', trainerId)
      .where('trainerId', '=', trainerId)
      .where('studentId', 'in', coachedBy(context, trainerId).select('student.userId')),
    keys: ['grants.grantedAt', 'grants.studentId'],
    paging,
    present: (grants) => withTraining(context, trainerId, grants),
  });
  return JSON.stringify(page);
});
