import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toKg } from '../../src/units.js';
import {
  DEFAULT_SETUP,
  lastTimeFor,
  planFromLast,
  planFromSetup,
  setupFromPlan,
  toLastSession,
  withWarmUp,
} from '../../src/workout/index.js';
import { createRig, planOf, setsOf } from './rig.js';

const targetsOf = ({ sets }) =>
  sets.flatMap(({ reps, loadKg }) => [reps, loadKg && Math.round(loadKg)]);

function liftAll(plan, sets) {
  const rig = createRig();
  rig.start(plan);
  for (const [reps, pinKg] of sets) {
    rig.lift(reps, { pinKg });
    rig.workout.finishSet();
    rig.nextSet();
  }
  return rig.finish();
}

test('"Same again" asks each set as it was, and stores what is lifted this time', () => {
  const first = liftAll({ targetSets: 3, targetReps: 4 }, [
    [4, 20],
    [4, 40],
    [1, 80],
  ]);
  const plan = planFromLast(toLastSession(first));
  assert.deepEqual(targetsOf(plan), [4, 20, 4, 40, 1, 80]);

  const today = [
    [4, 20],
    [4, 45],
    [1, 75],
  ];
  assert.deepEqual(setsOf(liftAll(plan, today)), today);
});

test('a last time that is past Setup’s limits, or has no load, still makes a plan', () => {
  const last = planOf([
    [80, 0],
    [5, 4000],
  ]);
  assert.deepEqual(targetsOf(planFromLast(last)), [50, null, 5, null]);
});

test('a last time that a server gives only as totals is repeated evenly', () => {
  const last = { targetSets: 2, targetReps: 8, restS: 45, loadKg: 30 };
  const plan = planFromLast(last);
  assert.deepEqual([targetsOf(plan), plan.enteredKg], [[8, 30, 8, 30], undefined]);
  assert.deepEqual(lastTimeFor(plan.sets, last), [null, null]);
});

test('a warm-up is half the load, on a plate of the lifter’s unit, and is added once', () => {
  const warmUpKg = (loadKg, unit) =>
    withWarmUp(planFromSetup({ ...DEFAULT_SETUP, loadKg }), unit).sets[0].loadKg;
  assert.deepEqual(
    [40, 42.5, 4, null].map((kg) => warmUpKg(kg, 'kg')),
    [20, 20, null, null],
  );
  assert.equal(warmUpKg(toKg(135, 'lb'), 'lb'), toKg(65, 'lb'));

  const plan = withWarmUp(withWarmUp(planFromSetup(DEFAULT_SETUP), 'kg'), 'kg');
  assert.deepEqual(
    plan.sets.map((set) => set.kind),
    ['warmup', 'work', 'work', 'work'],
  );
  assert.deepEqual(setupFromPlan(plan), DEFAULT_SETUP);
});
