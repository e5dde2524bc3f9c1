/*
 * All that is worked out from the sessions and kept: a gym's use, who attended, and their records.
 * Each call belongs in the transaction that stores or erases those sessions' rows.
 */
import { addResults, removeResults } from '../records/results.js';
import { addAttendance, byVisitor, recountAttendance } from './attendance.js';
import { addUsage, removeUsage } from './usage.js';

const identified = (sessions) => sessions.filter(({ userId }) => userId !== null);

/** The rows come in order of arrival, each with its upload as `session`. */
export async function addToTotals(context, sessions) {
  await addUsage(context, sessions);
  // A person's row of attendance is locked from here, so their results are judged one after another.
  await addAttendance(context, identified(sessions));
  await addResults(context, identified(sessions));
}

/** The rows are as they were before they were erased, which happens `withSessionsHeld`. */
export async function removeFromTotals(context, sessions) {
  await removeUsage(context, sessions);
  for (const visits of byVisitor(identified(sessions)).values()) {
    await removeResults(context, visits);
    await recountAttendance(context, visits[0]);
  }
}
