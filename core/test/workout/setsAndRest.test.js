import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asInterrupted } from '../../src/workout/index.js';
import { assertNear, joules } from '../truth.js';
import { createRig, STARTED_AT } from './rig.js';

for (const startsAt of ['bottom', 'top']) {
  test(`two sets of three from the ${startsAt} give the true record`, () => {
    const rig = createRig({ startsAt, userId: 'ana' });
    rig.start();
    rig.lift(3);
    rig.wait(15_500);
    rig.lift(3);
    rig.wait(2000);

    const { session } = rig.now();
    assert.deepEqual(
      [session.state, session.endReason, session.totalReps, session.userId, session.anonymous],
      ['finished', 'completed', 6, 'ana', false],
    );
    assert.equal(session.startedAt, STARTED_AT);
    assertNear(session.totalWorkJ, joules(20, 180), 2);
    assertNear(session.kcal, joules(20, 180) / 4184 / 0.25, 0.002);
    assertNear(session.avgRangeCm, 30, 0.2);
    for (const set of session.sets) {
      assert.equal(set.loadKg, 20);
      assertNear(set.durationMs, 3 * 2000 + 2 * 300, 150);
      assertNear(set.reps[2].eccentricMs, 1000, 80);
    }
  });
}

test('rest starts with the target rep, and lasts as long as planned', () => {
  const rig = createRig();
  rig.start();
  rig.lift(3);
  rig.wait(16_000);

  const lastRep = rig.events.findLast(({ event }) => event === 'rep_counted');
  const nextSet = rig.events.findLast(({ event }) => event === 'set_started');
  assert.equal(lastRep.snapshot.state, 'resting');
  assert.equal(nextSet.atMs - lastRep.atMs, 15_000);
  assert.deepEqual(rig.repCounts(), [3, 0]);
});

test('movement in Setup and in rest counts for nothing', () => {
  const rig = createRig();
  rig.lift(2);
  rig.start();
  rig.lift(5);
  rig.workout.skipRest();
  rig.wait(1000);

  assert.deepEqual(rig.repCounts(), [3, 0]);
  assertNear(rig.workout.workJ(), joules(20, 90), 1);
});

for (const share of [0.15, 0.5, 0.9]) {
  test(`a lift ${share} of the way through when rest ends is no rep and no work`, () => {
    const rig = createRig();
    rig.start();
    rig.lift(3);
    rig.move(0, 30, 1000, [0, share]);
    rig.workout.skipRest();
    rig.move(0, 30, 1000, [share, 1]);
    rig.move(30, 0, 1000);
    rig.lift(1);

    assert.deepEqual(rig.repCounts(), [3, 1]);
    assertNear(rig.workout.workJ(), joules(20, 120), 1.5);
  });
}

test('three minutes without a rep end a set, but never a rest', () => {
  const rig = createRig();
  rig.start({ restS: 300 });
  rig.lift(3);
  rig.wait(300_000 + 178_000);
  assert.equal(rig.now().state, 'active');

  rig.wait(2000);
  const { state, endReason, sets } = rig.now().session;
  assert.deepEqual([state, endReason, sets.length], ['aborted', 'idle', 1]);
});

test('each rep gives the set three more minutes', () => {
  const rig = createRig();
  rig.start();
  rig.wait(170_000);
  rig.lift(1);
  rig.wait(179_000);
  assert.equal(rig.now().state, 'active');
});

test('the last rep is recorded as it ended, not as predicted, and at once', () => {
  const rig = createRig();
  rig.start({ targetSets: 1, targetReps: 1 });
  rig.move(0, 30, 1000);
  rig.move(30, 2, 1000);
  rig.move(2, -2, 600);
  rig.wait(600);
  assertNear(rig.now().session.sets[0].reps[0].eccentricMs, 1600, 80);
});

test('a set finished in mid-lift earns nothing from the rest of that lift', () => {
  const rig = createRig();
  rig.start();
  rig.lift(1);
  rig.move(0, 30, 1000, [0, 0.5]);
  rig.workout.finishSet();
  rig.move(0, 30, 1000, [0.5, 1]);
  rig.move(30, 0, 1000);
  assert.deepEqual(rig.repCounts(), [1]);
  assertNear(rig.workout.workJ(), joules(20, 45), 3);
});

test('Start pressed twice starts one set', () => {
  const rig = createRig();
  rig.start();
  rig.start();
  assert.deepEqual(rig.repCounts(), [0]);
});

test('a set finished early leads to rest, and the last one to the end', () => {
  const rig = createRig();
  rig.start({ targetReps: 10 });
  rig.workout.finishSet();
  assert.equal(rig.now().state, 'active', 'a set with no rep cannot be finished');

  rig.lift(7);
  rig.workout.finishSet();
  assert.equal(rig.now().state, 'resting');
  rig.workout.skipRest();
  rig.lift(4);
  rig.workout.finishSet();
  assert.deepEqual([rig.now().session.state, rig.now().session.totalReps], ['finished', 11]);
});

test('a load changed in rest applies from the next set', () => {
  const rig = createRig();
  rig.start({ targetSets: 3, targetReps: 1, loadKg: 12.5 });
  for (const nextKg of [15, null]) {
    rig.lift(1);
    rig.workout.changeLoad(nextKg);
    rig.workout.skipRest();
  }
  rig.lift(1);
  rig.wait(2000);
  assert.deepEqual(
    rig.now().session.sets.map((set) => set.loadKg),
    [12.5, 15, 20],
  );
});

test('End in mid-lift keeps the work done, once, however often it is pressed', () => {
  const rig = createRig();
  rig.start();
  rig.lift(1);
  rig.move(0, 30, 1000, [0, 0.5]);
  const shownJ = rig.workout.workJ();
  rig.workout.end();
  rig.move(0, 30, 1000, [0.5, 1]);
  rig.workout.end();
  rig.move(30, 0, 1000);
  rig.workout.end();

  const { session } = rig.now();
  assert.equal(rig.events.filter(({ event }) => event === 'ended').length, 1);
  assert.deepEqual([session.state, session.endReason, session.totalReps], ['aborted', 'ended', 1]);
  assertNear(session.totalWorkJ, shownJ, 0.01);
  assertNear(session.totalWorkJ, joules(20, 45), 3);
});

test('the record of a killed workout holds every rep so far', () => {
  const rig = createRig();
  rig.start();
  rig.lift(2);
  const { state, endReason, totalReps } = asInterrupted(rig.workout.progress());
  assert.deepEqual([state, endReason, totalReps], ['aborted', 'interrupted', 2]);
});
