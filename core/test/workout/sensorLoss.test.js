import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear, joules } from '../truth.js';
import { createRig } from './rig.js';

test('a set waits 30 s for its sensor, then ends with its reps kept', () => {
  const rig = createRig();
  rig.start();
  rig.lift(2);
  rig.powerOff();
  rig.wait(29_990);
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
