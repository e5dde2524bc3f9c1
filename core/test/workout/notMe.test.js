import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toLastSession } from '../../src/workout/index.js';
import { assertNear, joules } from '../truth.js';
import { createRig, planOf, setsOf } from './rig.js';

const PLAN = planOf(
  [
    [3, 20],
    [3, 30],
    [3, 30],
  ],
  { id: 'plan', tempo: { liftS: 1, holdS: 0, lowerS: 1 } },
);
const REST_MS = 15_000;

const marksOf = ({ sets }) => sets.map((set) => set.unconfirmed);
const codesOf = (rig) => rig.now().questions.map(({ code }) => code);

/** Ana lifts her first set, and the second begins `lateMs` after her rest ends. */
function secondSet({ lateMs = 70_000, pinKg = 70, reps = 2, userId = 'ana' } = {}) {
  const rig = createRig({ userId });
  rig.start(PLAN, { usualRangeCm: 30 });
  rig.lift(3);
  rig.wait(REST_MS + lateMs);
  rig.lift(reps, { pinKg });
  return rig;
}

test('the owner is named whenever a set waits to begin', () => {
  const rig = createRig({ userId: 'ana' });
  const waiting = [rig.start, () => rig.lift(1), () => rig.lift(2), rig.nextSet].map((step) => {
    step();
    return rig.now().isWaiting;
  });
  assert.deepEqual([waiting, rig.now().ownerName], [[true, false, true, true], 'ana']);
});

test('only a member’s set that begins over a minute late, at another load, is asked about', () => {
  assert.deepEqual(codesOf(secondSet({ lateMs: 61_000, reps: 1 })), ['still_you']);
  assert.deepEqual(codesOf(secondSet({ lateMs: 58_000 })), []);
  assert.deepEqual(codesOf(secondSet({ pinKg: 20 })), [], 'the load of her last set');
  assert.deepEqual(codesOf(secondSet({ pinKg: 30 })), [], 'the load that her plan asks');
  assert.deepEqual(codesOf(secondSet({ userId: null })), []);
});

test('a late first set that asks no load is held against her last time', () => {
  const codesAt = (pinKg) => {
    const rig = createRig({ userId: 'ana', pinKg });
    rig.start({}, { lastSession: planOf([[3, 20]]) });
    rig.wait(61_000);
    rig.lift(1);
    return codesOf(rig);
  };
  assert.deepEqual([20, 70].map(codesAt), [[], ['still_you']]);
});

test('with no answer the sets stay hers, unconfirmed, and are not her last time', () => {
  const rig = secondSet({ reps: 3 });
  rig.nextSet();
  rig.lift(3);
  const session = rig.finish();
  assert.deepEqual([session.userId, marksOf(session)], ['ana', [undefined, true, true]]);
  assert.deepEqual(codesOf(rig), ['still_you']);

  const last = toLastSession(session);
  assert.deepEqual([last.sets.length, last.totalReps], [1, 3]);
  assertNear(last.totalWorkJ, joules(20, 90), 2);
});

test('"It’s me" takes the mark away', () => {
  const rig = secondSet();
  rig.answer(true);
  rig.lift(1);
  assert.deepEqual([marksOf(rig.finish()), codesOf(rig)], [[undefined, undefined], []]);
});

test('"Not me" closes her workout at her last rep, and the count goes on with nothing of hers', () => {
  const rig = secondSet();
  rig.move(0, 30, 1000);
  rig.answer(false);
  rig.move(30, 0, 1000);
  rig.lift(1);
  rig.workout.notMe();

  const [hers, ...more] = rig.handedOver;
  assert.deepEqual(
    [hers.userId, hers.state, setsOf(hers), more],
    ['ana', 'aborted', [[3, 20]], []],
  );
  assertNear(hers.totalWorkJ, joules(20, 90), 1);
  assertNear(Date.parse(hers.endedAt) - Date.parse(hers.startedAt), 7100, 150);

  const { ownerName, plan, usualRangeCm, sets } = rig.now();
  assert.deepEqual([ownerName, plan.id, plan.tempo, usualRangeCm], [null, null, null, null]);
  assert.deepEqual([sets[0].targetLoadKg, rig.repCounts()], [null, [4]]);

  const his = rig.finish();
  assert.deepEqual([his.id, his.anonymous, his.planId], ['after-1', true, undefined]);
  assert.deepEqual([setsOf(his), marksOf(his)], [[[4, 70]], [undefined]]);
  assert.equal(his.sets[0].reps[0].tempo, undefined);
  assertNear(his.totalWorkJ, joules(70, 120), 5);
  assertNear(Date.parse(his.startedAt) - Date.parse(hers.endedAt), REST_MS + 70_300, 200);
});

test('"Not me" in her rest takes the reps that were lifted in it', () => {
  const rig = secondSet({ lateMs: -10_000 });
  rig.workout.notMe();
  rig.lift(1);
  assert.deepEqual([setsOf(rig.handedOver[0]), setsOf(rig.finish())], [[[3, 20]], [[3, 70]]]);
});

test('"Not me" before any lifting leaves her every rep, and opens a first set', () => {
  const rig = secondSet({ lateMs: -10_000, reps: 0 });
  rig.workout.notMe();
  assert.deepEqual(
    [rig.handedOver[0].totalReps, rig.now().state, rig.repCounts()],
    [3, 'active', [0]],
  );
});

test('"Not me" on the Summary parts the two workouts', () => {
  const rig = secondSet();
  rig.finish();
  rig.answer(false);
  const { session, questions } = rig.now();
  assert.deepEqual([setsOf(rig.handedOver[0]), setsOf(session)], [[[3, 20]], [[2, 70]]]);
  assert.deepEqual([session.userId, questions], [null, []]);
});

test('"Not me" does nothing on a Summary that is all hers', () => {
  const rig = secondSet({ lateMs: 0 });
  const session = rig.finish();
  rig.workout.notMe();
  assert.deepEqual([rig.now().session, rig.handedOver], [session, []]);
});

test('a stranger who finds her set half done takes only his own reps', () => {
  const rig = createRig({ userId: 'ana' });
  rig.start({ targetReps: 10 });
  rig.lift(7);
  rig.wait(90_000);
  rig.lift(2, { pinKg: 70 });
  assert.deepEqual(marksOf(rig.workout.progress()), [undefined, true]);
  rig.answer(false);
  assert.deepEqual([setsOf(rig.handedOver[0]), setsOf(rig.finish())], [[[7, 20]], [[2, 70]]]);
});
