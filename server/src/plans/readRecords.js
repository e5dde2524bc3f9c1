import { readableBy } from '../access.js';
import { longRead } from '../http/longRead.js';
import { readPage } from '../http/pages.js';
import { EXERCISE, recordsOn } from '../records/standing.js';
import { onItsFunction, withNames } from './exercises.js';

/** A query for every function that the person has a session on, also one that is gone by now. */
function exercisesDoneBy({ db }, userId) {
  const done = db.selectFrom('results').select(EXERCISE).distinct().where('userId', '=', userId);
  const named = db
    .selectFrom(done.as('done'))
    .innerJoin('functions', onItsFunction('done'))
    .innerJoin('machines', 'machines.id', 'functions.machineId')
    .$call(withNames)
    .select('done.userId');
  return db.selectFrom(named.as('exercises')).selectAll();
}

export const listRecords = longRead(import.meta, (context, readerId, userId, paging) =>
  readPage(context, {
    query: exercisesDoneBy(context, userId).where(readableBy(context, readerId, 'exercises')),
    keys: ['exercises.machineId', 'exercises.functionId'],
    paging,
    present: (exercises) => recordsOn(context, exercises),
  }),
);

export const recordsOf = longRead(import.meta, async (context, userId) =>
  recordsOn(context, await exercisesDoneBy(context, userId).execute()),
);
