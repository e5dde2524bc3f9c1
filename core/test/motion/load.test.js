import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, joules } from '../truth.js';
import {
  bounce,
  detect,
  drop,
  feedbackOn,
  hold,
  lift,
  move,
  press,
  recordAtRest,
  rep,
} from './lifting.js';

const STACK = { kg: 40, hasMass: true };
const THREE_PACES = [2000, 1000, 600].map((ms) => [move(40, ms), move(0, 1200), hold(430)]);

/** Lifts 40 kg while `misread(sample)` gives what the load cell says. */
function liftMisread(path, misread, startsAt) {
  const samples = recordAtRest(path, STACK).map((sample) => ({ ...sample, kg: misread(sample) }));
  return detect(samples, { startsAt });
}

function assertWeights(reps, count, toleranceKg = 0.25) {
  assert.equal(reps.length, count);
  reps.forEach(({ peakKg }) => assertNear(peakKg, 40, toleranceKg, 'weight'));
}

describe('the weight lifted', () => {
  test('is the same at any pace, while the peak force grows', () => {
    const { counted, reps } = lift(THREE_PACES, STACK);
    assertWeights(reps, 3);
    assertWeights(counted, 3, 0.5);
    // After the slowest lift, it is braking the lowering that takes the most force.
    [1.2, 1, 0.6].forEach((seconds, index) => {
      assertNear(reps[index].peakForceN, 40 * (9.81 + 0.2 * (Math.PI / seconds) ** 2), 1);
    });
  });

  test('and its work are true on a 10 Hz load cell', () => {
    const { reps, workJ } = lift(THREE_PACES, { ...STACK, loadEvery: 10 });
    assertWeights(reps, 3, 1);
    assertNear(workJ, joules(40, 120), 5);
  });

  test('is true on a press', () => {
    assertWeights(press([move(-40, 1500), move(0, 700)], STACK).reps, 1);
  });

  test('is true when the floor does the braking', () => {
    for (const fall of [drop(40), move(0, 900, 'accelerating')]) {
      assertWeights(lift([move(40, 1000), fall], STACK).reps, 1);
    }
  });

  test('is true when the stack is let go and bounces, and that is a drop', () => {
    for (const bounceCm of [0.3, 1, 2]) {
      const path = [move(40, 1000), hold(1000), drop(40), bounce(bounceCm)];
      const { reps } = lift(path, { ...STACK, hz: 50 });
      assertWeights(reps, 1);
      assert.ok(feedbackOn(reps)[0].includes('dropped'));
    }
  });

  test('leaves out friction, also in a dropped rep that follows whole ones', () => {
    const path = [move(40, 800), move(0, 2400), hold(500), move(40, 1000), hold(1000), drop(40)];
    const samples = recordAtRest(path, STACK).map((sample, at, all) => {
      const way = Math.sign(sample.cm - (all[at - 1] ?? sample).cm);
      return { ...sample, kg: Math.max(0, sample.kg + 2 * way) };
    });
    assertWeights(detect(samples).reps, 2);
  });

  test('leaves out the time that the load sits on the floor or on its stops', () => {
    const onFloor = ({ tMs, kg }) => (tMs < 950 || tMs > 3050 ? 0 : kg);
    assertWeights(liftMisread(rep(40), onFloor).reps, 1);
    const onStops = ({ tMs, kg }) => (tMs > 2050 && tMs < 3950 ? 0 : kg);
    const path = [move(-40, 1000), hold(2000), move(0, 1000)];
    assertWeights(liftMisread(path, onStops, 'top').reps, 1);
  });

  test('and the peak force ignore a single wild reading', () => {
    const { reps } = liftMisread(rep(40), ({ tMs, kg }) => (tMs === 1700 ? 900 : kg));
    assertWeights(reps, 1);
    assertNear(reps[0].peakForceN, 40 * (9.81 + 0.2 * Math.PI ** 2), 1);
  });
});

describe('a load cell that falls silent', () => {
  const silentBetween = (fromMs, toMs) =>
    liftMisread(rep(40), ({ tMs, kg }) => (tMs > fromMs && tMs < toMs ? null : kg));

  test('for one stroke leaves the other to give the weight', () => {
    assertWeights(silentBetween(1200, 1700).reps, 1);
    assertWeights(silentBetween(2300, 9000).reps, 1);
  });

  test('in both strokes gives no weight, rather than a wrong one', () => {
    assert.equal(silentBetween(1500, 2500).reps[0].peakKg, 0);
  });

  test('leaves the height lifted meanwhile to be paid at another load', () => {
    const { reps, detector } = silentBetween(0, 9000);
    assert.deepEqual([reps[0].workJ, reps[0].unweighedCm, reps[0].peakForceN], [0, 40, 0]);
    assertNear(detector.unweighedCm, 40, 0.01);
    assertNear(silentBetween(1500, 9000).reps[0].unweighedCm, 20, 0.01);
  });
});
