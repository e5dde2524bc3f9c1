import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear, joules } from '../truth.js';
import { createRig } from './rig.js';

test('a set waits 30 s for its sensor, then ends with its reps kept', () => {
  const rig = createRig();
  rig.start();
  rig.lift(2);
  rig.powerOff();
  rig.wait(20_000);
  // The link tells of every failed retry too.
  rig.workout.loseSensor();
  rig.wait(9990);
  assert.deepEqual([rig.now().state, rig.now().isSensorLost], ['active', true]);

  rig.wait(10);
  const { state, endReason, totalReps } = rig.now().session;
  assert.deepEqual([state, endReason, totalReps], ['aborted', 'sensor_lost', 2]);
});

test('no rep, work or time is credited across a gap, though the counter restarts', () => {
  const rig = createRig();
  rig.start({ targetSets: 1 });
  rig.lift(1);
  rig.powerOff();
  rig.wait(20_000);
  rig.move(0, 30, 2000, [0, 0.3]);
  rig.powerOn();
  rig.move(0, 30, 2000, [0.3, 1]);
  rig.move(30, 0, 1000);
  assert.deepEqual(rig.repCounts(), [1]);

  rig.lift(2);
  rig.wait(2000);
  const { totalWorkJ, sets } = rig.now().session;
  assertNear(totalWorkJ, joules(20, 90), 1.5);
  assertNear(sets[0].durationMs, 3 * 2000 + 300, 200);
  assertNear(sets[0].avgRangeCm, 30, 0.3);
});

test('the first rep’s range is marked again where the restarted counter puts it', () => {
  const rig = createRig();
  const marked = () => [rig.now().rangeMark.lowCm, rig.now().rangeMark.highCm];
  rig.start();
  rig.lift(1);
  assert.deepEqual(marked(), [0, 30]);

  rig.powerOff();
  rig.move(0, 10, 1000);
  rig.powerOn();
  rig.move(10, 0, 1000);
  rig.wait(1000);
  rig.lift(1, { rangeCm: 20 });
  assert.deepEqual(marked(), [-10, 20]);
});

test('a load cell that falls silent is noticed, and so is its return', () => {
  const rig = createRig();
  const isReadAfter = (kg) => {
    rig.machine.kg = kg;
    rig.wait(100);
    return rig.now().hasLoadReading;
  };
  assert.deepEqual([20, null, 20].map(isReadAfter), [true, false, true]);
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
  rig.wait(2000);
  assert.deepEqual([rig.now().session.state, rig.now().session.totalReps], ['finished', 1]);
});
