import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear, joules } from '../truth.js';
import { createRig, RUN_END_MS } from './rig.js';

test('a set waits 30 s for its sensor, then ends with its reps kept', () => {
  const rig = createRig();
  rig.start();
  rig.lift(2);
  rig.powerOff();
  rig.wait(20_000);
  // The link tells of every failed retry too.
  rig.workout.loseSensor();
  rig.wait(9900);
  assert.deepEqual([rig.now().state, rig.now().isSensorLost], ['active', true]);

  rig.wait(200);
  const { state, endReason, totalReps } = rig.now().session;
  assert.deepEqual([state, endReason, totalReps], ['aborted', 'sensor_lost', 2]);
});

/** A rep at whose top the sensor is off for half a second. */
function liftThroughDropout(rig) {
  rig.move(0, 30, 1000, [0, 0.8]);
  rig.powerOff();
  rig.move(0, 30, 1000, [0.8, 1]);
  rig.move(30, 0, 1000, [0, 0.3]);
  rig.powerOn();
  rig.move(30, 0, 1000, [0.3, 1]);
  rig.wait(300);
}

test('a dropout at the top of a rep loses only that rep, and the lifter is told', () => {
  const rig = createRig();
  rig.start({ targetReps: 10 });
  rig.lift(1);
  liftThroughDropout(rig);
  assert.deepEqual([rig.repCounts(), rig.now().cue.code], [[1], 'rep_cut']);

  rig.lift(2);
  assert.deepEqual([rig.repCounts(), rig.now().cue], [[3], null]);
  assertNear(rig.workout.positionCm(), 0, 0.5, 'the chart’s zero');
  assertNear(rig.now().rangeMark.highCm, 30, 0.5);
  assertNear(rig.finish().avgRangeCm, 30, 0.3);
});

test('a cut rep past the target does not end its run', () => {
  const rig = createRig();
  rig.start();
  rig.lift(3);
  rig.wait(1500);
  liftThroughDropout(rig);
  rig.wait(1500);
  rig.lift(2);
  assert.deepEqual([rig.repCounts(), rig.now().questions], [[5], []]);
});

test('a set’s time leaves out a gap', () => {
  const rig = createRig();
  rig.start();
  rig.lift(1);
  rig.powerOff();
  rig.wait(20_000);
  rig.powerOn();
  rig.wait(1000);
  rig.lift(2);

  const { totalWorkJ, sets } = rig.finish();
  assertNear(totalWorkJ, joules(20, 90), 1.5);
  assertNear(sets[0].durationMs, 3 * 2000 + 300, 200);
});

test('a load cell that falls silent is noticed, and so is its return', () => {
  const rig = createRig();
  const isReadAfter = (hasLoadCell) => {
    rig.machine.hasLoadCell = hasLoadCell;
    rig.wait(600);
    return rig.now().hasLoadReading;
  };
  assert.deepEqual([true, false, true].map(isReadAfter), [true, false, true]);
});

test('a sensor lost in rest has its 30 s from the start of the next set', () => {
  const rig = createRig();
  rig.start({ restS: 60 });
  rig.lift(3);
  rig.powerOff();
  rig.wait(60_000 + 29_000);
  assert.equal(rig.now().state, 'active');
  rig.wait(1000);
  assert.equal(rig.now().session.endReason, 'sensor_lost');
});

test('time spent reconnecting is not idle time', () => {
  const rig = createRig();
  rig.start();
  rig.wait(170_000);
  rig.powerOff();
  rig.wait(25_000);
  rig.powerOn();
  rig.wait(5000);
  assert.equal(rig.now().state, 'active');
  rig.wait(5000);
  assert.equal(rig.now().session.endReason, 'idle');
});

test('a sensor that goes silent on the last rep still gives a finished workout', () => {
  const rig = createRig();
  rig.start({ targetSets: 1, targetReps: 1 });
  rig.move(0, 30, 1000);
  rig.move(30, 0, 1000, [0, 0.9]);
  rig.machine.isOn = false;
  rig.wait(RUN_END_MS);
  assert.deepEqual([rig.now().session.state, rig.now().session.totalReps], ['finished', 1]);
});
