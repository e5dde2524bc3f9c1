import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asInterrupted } from '../../src/workout/index.js';
import { assertNear, joules } from '../truth.js';
import { createRig, RUN_END_MS, setsOf, STARTED_AT } from './rig.js';

const lengthMs = ({ startedAt, endedAt }) => Date.parse(endedAt) - Date.parse(startedAt);

for (const startsAt of ['bottom', 'top']) {
  test(`two sets of three from the ${startsAt} give the true record`, () => {
    const rig = createRig({ startsAt, userId: 'ana' });
    rig.start();
    rig.lift(3);
    rig.wait(15_500);
    rig.lift(3);
    rig.wait(RUN_END_MS);

    const { session, questions } = rig.now();
    assert.deepEqual(
      [session.state, session.endReason, session.totalReps, session.userId, session.anonymous],
      ['finished', 'completed', 6, 'ana', false],
    );
    assert.deepEqual(questions, []);
    assert.equal(session.startedAt, STARTED_AT);
    assertNear(session.totalWorkJ, joules(20, 180), 2);
    assertNear(session.kcal, joules(20, 180) / 4184 / 0.25, 0.002);
    assertNear(session.avgRangeCm, 30, 0.2);
    for (const set of session.sets) {
      assertNear(set.loadKg, 20, 0.2);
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
  assertNear(nextSet.atMs - lastRep.atMs, 15_050, 50);
  assert.deepEqual(rig.repCounts(), [3, 0]);
});

test('"+30 s" lengthens this rest and no other', () => {
  const rig = createRig();
  rig.start({ targetSets: 3, targetReps: 1 });
  rig.lift(1);
  rig.workout.extendRest();
  assert.equal(rig.now().restMs, 45_000);
  rig.wait(44_000);
  assert.equal(rig.now().state, 'resting');
  rig.wait(1000);
  rig.lift(1);
  assert.deepEqual([rig.repCounts(), rig.now().restMs], [[1, 1], 15_000]);
});

test('"One more set" is taken until the Summary, and leaves the targets within Setup’s limits', () => {
  const rig = createRig();
  rig.start({ targetSets: 10, targetReps: 1 });
  for (let set = 0; set < 10; set += 1) {
    rig.workout.skipRest();
    rig.lift(1);
  }
  assert.equal(rig.now().state, 'finished');
  rig.workout.addSet();
  assert.deepEqual([rig.now().state, rig.now().next.number], ['resting', 11]);
  rig.nextSet();
  rig.lift(1);

  const { sets, targetSets, endReason } = rig.finish();
  assert.deepEqual([sets.length, targetSets, endReason], [11, 10, 'completed']);
  assert.equal(rig.now().canAddSet, false);
});

test('sets cannot be added without end', () => {
  const rig = createRig();
  rig.start();
  for (let tap = 0; tap < 30; tap += 1) rig.workout.addSet();
  assert.deepEqual([rig.now().plan.sets.length, rig.now().canAddSet], [20, false]);
});

test('what is lifted in Setup counts for nothing', () => {
  const rig = createRig();
  rig.lift(2);
  rig.rep({ rangeCm: 3 });
  rig.start();
  rig.lift(1);
  assert.deepEqual([rig.repCounts(), rig.now().questions], [[1], []]);
  assertNear(rig.workout.workJ(), joules(20, 30), 1);
});

test('three minutes without a rep end a set but never a rest, and the workout at its last rep', () => {
  const rig = createRig();
  rig.start({ restS: 300 });
  rig.lift(3);
  rig.wait(300_000 + 178_000);
  assert.equal(rig.now().state, 'active');

  rig.wait(2000);
  const { session } = rig.now();
  assert.deepEqual([session.state, session.endReason, session.sets.length], ['aborted', 'idle', 1]);
  assertNear(lengthMs(session), 500 + 3 * 2000 + 2 * 300, 150);
});

test('each rep gives the set three more minutes', () => {
  const rig = createRig();
  rig.start();
  rig.wait(170_000);
  rig.lift(1);
  rig.wait(179_000);
  assert.equal(rig.now().state, 'active');
});

test('a rep of 20 s is refused as it passes 15 s, and such lifting is never idle', () => {
  const rig = createRig();
  rig.start();
  rig.move(0, 30, 10_000);
  rig.move(30, 0, 10_000, [0, 0.7]);
  assert.equal(rig.now().cue?.code, 'rep_too_slow');
  rig.move(30, 0, 10_000, [0.7, 1]);

  for (let rep = 0; rep < 10; rep += 1) rig.rep({ liftMs: 10_000, lowerMs: 10_000 });
  assert.deepEqual([rig.now().state, rig.repCounts()], ['active', [0]]);
  rig.rep();
  assert.deepEqual([rig.repCounts(), rig.now().cue], [[1], null]);
});

test('the last rep is recorded as it ended, not as predicted', () => {
  const rig = createRig();
  rig.start({ targetSets: 1, targetReps: 1 });
  rig.move(0, 30, 1000);
  rig.move(30, 2, 1000);
  rig.move(2, -2, 600);
  assertNear(rig.finish().sets[0].reps[0].eccentricMs, 1600, 80);
});

test('Start and Skip pressed twice each begin one set', () => {
  const rig = createRig();
  rig.start({ targetSets: 3 });
  rig.start({ targetSets: 3 });
  rig.lift(3);
  rig.workout.skipRest();
  rig.workout.skipRest();
  assert.deepEqual(rig.repCounts(), [3, 0]);
});

test('a set finished early leads to rest, and the last one straight to the end', () => {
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
  assert.equal(rig.now().session.state, 'finished');
  assert.deepEqual(setsOf(rig.now().session).flat(), [7, 20, 4, 20]);
});

test('a lift that came to nothing is work in a set, and none in rest', () => {
  const rig = createRig();
  rig.start({ targetReps: 1, restS: 60 });
  rig.rep({ rangeCm: 4, pauseMs: 5000 });
  rig.rep({ pauseMs: 5000 });
  rig.rep({ rangeCm: 4 });
  rig.workout.skipRest();
  assertNear(rig.finish().totalWorkJ, joules(20, 34), 1);
});

test('End in mid-lift keeps the work done, once, however often it is pressed', () => {
  const rig = createRig();
  rig.start();
  rig.lift(1);
  rig.move(0, 30, 1000);
  rig.wait(200);
  const shownJ = rig.workout.workJ();
  rig.workout.end();
  rig.move(30, 0, 1000);
  rig.workout.end();

  const { session } = rig.now();
  assert.equal(rig.events.filter(({ event }) => event === 'ended').length, 1);
  assert.deepEqual([session.state, session.endReason, session.totalReps], ['aborted', 'ended', 1]);
  assertNear(session.totalWorkJ, shownJ, 0.01);
  assertNear(session.totalWorkJ, joules(20, 60), 3);
});

test('the record of a killed workout holds every rep so far', () => {
  const rig = createRig();
  rig.start({ targetSets: 1 });
  rig.lift(4);
  const { state, endReason, totalReps } = asInterrupted(rig.workout.progress());
  assert.deepEqual([state, endReason, totalReps], ['aborted', 'interrupted', 4]);
  assert.equal(rig.workout.progress().state, 'active');
});
