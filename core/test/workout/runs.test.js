import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear, joules } from '../truth.js';
import { createRig, planOf, RUN_END_MS, setsOf } from './rig.js';

const repCountsOf = (session) => setsOf(session).map(([reps]) => reps);

/** In the rest after a first set of 3, with its run over. */
function resting(setup) {
  const rig = createRig();
  rig.start({ restS: 60, ...setup });
  rig.lift(3);
  rig.wait(10_000);
  return rig;
}

for (const startsAt of ['bottom', 'top']) {
  test(`reps past the target stay in their set, from the ${startsAt}`, () => {
    const rig = createRig({ startsAt });
    rig.start();
    rig.lift(5);
    assertNear(rig.now().restEndsAtMs - rig.nowMs(), 14_500, 200, 'rest left');
    rig.wait(15_000);
    rig.lift(4);
    assert.deepEqual([rig.now().state, rig.now().session], ['finished', null]);

    rig.wait(RUN_END_MS);
    assert.deepEqual(repCountsOf(rig.now().session), [5, 4]);
    assertNear(rig.now().session.totalWorkJ, joules(20, 270), 3);
  });
}

for (const [pauseMs, counts, uncounted] of [
  [2800, [4], undefined],
  [3200, [3], 1],
]) {
  test(`a slow lift ${pauseMs} ms after the target rep leaves the count at ${counts}`, () => {
    const rig = createRig();
    rig.start();
    rig.lift(2);
    rig.rep({ pauseMs });
    rig.rep({ liftMs: 3000 });
    assert.deepEqual([rig.repCounts(), rig.now().question?.repCount], [counts, uncounted]);
  });
}

test('rest does not end under a long rep of the set before it', () => {
  const rig = createRig();
  rig.start({ targetReps: 1 });
  rig.rep({ pauseMs: 2500 });
  rig.rep({ liftMs: 3000, holdMs: 7000, lowerMs: 4000 });
  assert.deepEqual([rig.now().state, rig.repCounts()], ['resting', [2]]);
});

test('the Summary comes soon after a leg press is racked', () => {
  const rig = createRig({ startsAt: 'top' });
  rig.start({ targetSets: 1 });
  rig.lift(3);
  rig.move(0, -8, 1000);
  rig.wait(RUN_END_MS);
  assert.equal(rig.now().session?.totalReps, 3);
});

for (const earlyMs of [400, 1400, 2200, 4400, 6000, 8500]) {
  test(`a set begun ${earlyMs} ms before rest ends is counted whole`, () => {
    const rig = createRig();
    rig.start({ targetReps: 4 });
    rig.lift(4);
    rig.wait(rig.now().restEndsAtMs - rig.nowMs() - earlyMs);
    rig.lift(4);

    const session = rig.finish();
    assert.deepEqual([repCountsOf(session), rig.now().questions], [[4, 4], []]);
    assertNear(session.totalWorkJ, joules(20, 240), 3);
  });
}

test('a run under way at Skip goes to the new set at once, even past its target', () => {
  const rig = resting({ targetSets: 3 });
  rig.lift(4);
  rig.move(0, 30, 1000);
  rig.workout.skipRest();
  assert.deepEqual([rig.repCounts(), rig.now().state], [[3, 4], 'resting']);
  rig.move(30, 0, 1000);
  assert.deepEqual(repCountsOf(rig.finish()), [3, 5]);
});

test('Skip straight after the target rep starts a new set', () => {
  const rig = createRig();
  rig.start();
  rig.lift(3);
  rig.workout.skipRest();
  rig.lift(3);
  assert.deepEqual(repCountsOf(rig.finish()), [3, 3]);
});

for (const targetSets of [1, 2]) {
  test(`a rep under way at Finish set stays in set 1 of ${targetSets}`, () => {
    const rig = createRig();
    rig.start({ targetSets });
    rig.rep({ pauseMs: 6000 });
    rig.move(0, 30, 1000);
    rig.workout.finishSet();
    rig.move(30, 0, 1000);
    assert.deepEqual(repCountsOf(rig.finish()), [2]);
    assertNear(rig.workout.workJ(), joules(20, 60), 1);
  });
}

test('a run wholly inside rest is shown, and one tap counts it as the next set', () => {
  const rig = resting({ targetSets: 3 });
  rig.lift(3, { pinKg: 25 });
  rig.wait(5000);
  const { code, repCount, setNumber, loadKg } = rig.now().question;
  assert.deepEqual([code, repCount, setNumber, Math.round(loadKg)], ['uncounted_run', 3, 2, 25]);
  assertNear(rig.workout.workJ(), joules(20, 90), 1);

  rig.answer(true);
  assert.deepEqual([rig.repCounts(), rig.now().next.number, rig.now().question], [[3, 3], 3, null]);
  assertNear(rig.workout.workJ(), joules(20, 90) + joules(25, 90), 2);
});

test('a short run that is counted is a whole set once it is over, and not before', () => {
  const stateAfter = (waitMs) => {
    const rig = resting({ targetSets: 3 });
    rig.lift(2);
    rig.wait(waitMs);
    rig.answer(true);
    return rig.now().state;
  };
  assert.deepEqual([0, RUN_END_MS].map(stateAfter), ['active', 'resting']);
});

test('a try of the weight that ends just before rest does is not counted', () => {
  const rig = resting();
  rig.wait(rig.now().restEndsAtMs - rig.nowMs() - 3500);
  rig.lift(1);
  rig.wait(5000);
  assert.deepEqual([rig.repCounts(), rig.now().question.repCount], [[3, 0], 1]);

  rig.answer(false);
  rig.lift(3);
  assert.deepEqual([repCountsOf(rig.finish()), rig.now().questions], [[3, 3], []]);
});

test('runs left unanswered make way for the set, and are offered again on the Summary', () => {
  const rig = resting();
  rig.lift(1, { pinKg: 30 });
  rig.wait(5000);
  rig.lift(2, { pinKg: 35 });
  rig.nextSet();
  rig.lift(1, { pinKg: 20 });
  assert.equal(rig.now().question, null);
  rig.lift(2);

  const { endedAt } = rig.finish();
  rig.wait(5000);
  for (const { id } of rig.now().questions.toReversed()) rig.workout.answer(id, true);
  const { session, questions } = rig.now();
  assert.deepEqual(setsOf(session).flat(), [3, 20, 1, 30, 2, 35, 3, 20]);
  assert.deepEqual([session.endedAt, session.totalReps, questions], [endedAt, 9, []]);
  assert.deepEqual(
    session.sets.map((set) => set.setNumber),
    [1, 2, 3, 4],
  );
});

test('an answer given twice acts once', () => {
  const rig = resting({ targetSets: 4 });
  rig.lift(3);
  const { id } = rig.now().question;
  rig.workout.answer(id, true);
  rig.workout.answer(id, true);
  assert.deepEqual(rig.repCounts(), [3, 3]);
});

test('a planned drop set begins when the pin goes down, however long that takes', () => {
  const rig = createRig();
  rig.start(
    planOf([
      [3, 40],
      [3, 25, 'drop'],
    ]),
  );
  rig.lift(4, { pinKg: 40 });
  rig.wait(5000);
  rig.lift(3, { pinKg: 25 });
  const session = rig.finish();
  assert.deepEqual(setsOf(session).flat(), [4, 40, 3, 25]);
  assert.deepEqual([session.sets[1].kind, session.endReason], ['drop', 'completed']);
});

test('reps lifted on the Summary are shown as uncounted, and change no record', () => {
  const rig = createRig();
  rig.start({ targetSets: 1 });
  rig.lift(3);
  const session = rig.finish();
  rig.lift(2);
  assert.equal(rig.now().repsAfterEnd, 2);
  assert.equal(rig.now().session, session);
});
