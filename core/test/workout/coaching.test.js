import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../truth.js';
import { createRig, planOf, RUN_END_MS, setsOf } from './rig.js';

const TEMPO = { liftS: 1, holdS: 1, lowerS: 3 };
const ON_TEMPO = { liftMs: 1000, holdMs: 1000, lowerMs: 3000 };

function coached(plan, history, options) {
  const rig = createRig(options);
  rig.start(
    planOf(
      [
        [10, 20],
        [10, 20],
      ],
      plan,
    ),
    history,
  );
  return rig;
}

/** The cue that came with each rep's count. */
function cuesFor(rig, reps) {
  reps.forEach((rep) => rig.rep(rep));
  const counts = rig.events.filter(({ event }) => event === 'rep_counted');
  return counts.map(({ snapshot }) => snapshot.cue?.code);
}

test('a first rep on another pin is told with its count, and the truth is recorded', () => {
  const rig = coached(planOf([[8, 42.5]]), {}, { pinKg: 35 });
  rig.rep();
  const { measuredKg, targetKg } = rig.now().cue;
  assert.deepEqual([Math.round(measuredKg), targetKg], [35, 42.5]);
  assert.deepEqual(cuesFor(rig, [{}]), ['wrong_load', undefined]);

  const session = rig.finish();
  assert.deepEqual([setsOf(session), session.sets[0].targetLoadKg], [[[2, 35]], 42.5]);
});

test('a pin one plate off is told, and one within a small plate is not', () => {
  const cueAt = (pinKg) => cuesFor(coached(planOf([[8, 42.5]]), {}, { pinKg }), [{}])[0];
  assert.deepEqual([40, 41.5, 45].map(cueAt), ['wrong_load', undefined, 'wrong_load']);
});

test('a press that is let fall raises no false alarm about the pin', () => {
  const rig = coached({ enteredKg: 20 }, {}, { startsAt: 'top' });
  rig.lift(3, { style: 'let_go', rangeCm: 45 });
  const alarms = rig.events.filter(
    ({ snapshot: { cue, question } }) => question || cue?.code === 'wrong_load',
  );
  assert.deepEqual([rig.repCounts(), alarms.length], [[3], 0]);
});

test('each rep says whether it was on tempo, or which phase was furthest off', () => {
  const reps = {
    on_tempo: { liftMs: 1200, lowerMs: 2600 },
    lift_fast: { liftMs: 560 },
    lift_slow: { liftMs: 2000 },
    hold_short: { holdMs: 0 },
    hold_long: { holdMs: 2500, liftMs: 1500 },
    lower_fast: { lowerMs: 1500 },
    lower_slow: { lowerMs: 4500 },
  };
  const rig = coached({ tempo: TEMPO });
  const cues = cuesFor(
    rig,
    Object.values(reps).map((rep) => ({ ...ON_TEMPO, ...rep })),
  );
  assert.deepEqual(cues, Object.keys(reps));
  assert.deepEqual(
    rig.finish().sets[0].reps.map((rep) => rep.tempo),
    cues,
  );
});

test('a machine that starts at the top is on tempo when it lowers first', () => {
  const rig = coached({ tempo: TEMPO }, {}, { startsAt: 'top' });
  rig.lift(2, { tempo: TEMPO });
  assert.deepEqual(cuesFor(rig, []), ['on_tempo', 'on_tempo']);
  rig.wait(1000);
  const [, lowered, held, lifted] = rig.workout.tempoPath().points;
  assert.deepEqual(
    [lowered, held, lifted].flatMap(({ tMs, cm }) => [Math.round(tMs / 100), Math.round(cm) + 0]),
    [30, -30, 40, -30, 50, 0],
  );
});

test('the tempo path waits for the lifter, and sets off when they do', () => {
  const rig = coached({ tempo: TEMPO }, { usualRangeCm: 40 });
  const waiting = rig.workout.tempoPath();
  assert.deepEqual(
    waiting.points.slice(0, 4).flatMap(({ tMs, cm }) => [tMs, cm]),
    [0, 0, 1000, 40, 2000, 40, 5000, 0],
  );
  rig.wait(20_000);
  assert.equal(rig.workout.tempoPath(), waiting);
  assert.ok(waiting.isWaiting);

  const setOffAtMs = rig.nowMs();
  rig.move(0, 40, 1000, [0, 0.3]);
  const path = rig.workout.tempoPath();
  assert.equal(path.isWaiting, false);
  assertNear(path.points[1].tMs - setOffAtMs, 1000, 200);
  rig.move(0, 40, 1000, [0.3, 1]);
  assert.equal(rig.workout.tempoPath(), path);
});

test('the tempo path never runs away from a slow lifter', () => {
  const rig = coached({ tempo: { liftS: 3, holdS: 0, lowerS: 3 } });
  for (let step = 0; step < 40; step += 1) {
    rig.move(0, 30, 8000, [step / 40, (step + 1) / 40]);
    const { isWaiting, points } = rig.workout.tempoPath();
    const topAtMs = points[1].tMs - (isWaiting ? 0 : rig.nowMs());
    // The tempo lifts a centimetre in 100 ms.
    if (rig.machine.cm < 29)
      assertNear(topAtMs, (30 - rig.machine.cm) * 100, 650, 'time to the top');
  }
});

test('there is no tempo path without a tempo, or once a set’s run is over', () => {
  assert.equal(coached().workout.tempoPath(), null);
  const rig = coached({ tempo: TEMPO });
  rig.rep();
  rig.workout.finishSet();
  assert.ok(rig.workout.tempoPath());
  rig.wait(RUN_END_MS);
  assert.equal(rig.workout.tempoPath(), null);
});

test('a set that is short from its first rep is told so by the usual range', () => {
  const rig = coached({}, { usualRangeCm: 40 });
  assert.equal(rig.workout.usualMarkCm(), 40);
  const cues = cuesFor(rig, [{ rangeCm: 30 }, { rangeCm: 30 }, { rangeCm: 38 }]);
  assert.deepEqual(cues, ['below_usual_range', 'below_usual_range', undefined]);
  assert.ok(rig.now().sets[0].reps.every(({ feedback }) => feedback.includes('full_range')));
});

test('speed loss is from the fastest rep, and at the limit advises stopping but ends nothing', () => {
  const rig = coached({ stopAtSpeedLossPercent: 25 });
  const losses = [1100, 1000, 1240, 1600].map((liftMs) => {
    rig.rep({ liftMs });
    return rig.now().sets[0].speedLossPercent;
  });
  assert.deepEqual(losses.slice(0, 2), [null, 0]);
  assertNear(losses[2], 100 * (1 - 1000 / 1240), 3);
  assertNear(losses[3], 100 * (1 - 1000 / 1600), 3);
  assert.deepEqual(cuesFor(rig, [{ liftMs: 2000 }]).slice(2), [
    undefined,
    'speed_loss',
    'speed_loss',
  ]);
  assert.deepEqual([rig.now().state, rig.repCounts()], ['active', [5]]);
});

test('of several faults in one rep, the cue is the most useful', () => {
  const rig = coached({ tempo: TEMPO }, { usualRangeCm: 30 });
  const cues = cuesFor(rig, [
    ON_TEMPO,
    { rangeCm: 24, liftMs: 400, holdMs: 1000, lowerMs: 360 },
    { rangeCm: 24, liftMs: 400 },
    { liftMs: 400 },
  ]);
  assert.deepEqual(cues, ['on_tempo', 'dropped', 'short_range', 'too_fast']);
});

test('rest shows what the next set asks beside what was done last time', () => {
  const lastSession = {
    sets: planOf([
      [8, 40],
      [7, 37.5],
    ]).sets,
  };
  const rig = coached(
    planOf([
      [1, 20, 'warmup'],
      [1, 42.5],
      [9, 45],
    ]),
    { lastSession },
  );
  rig.rep();
  rig.nextSet();
  rig.rep();
  const { number, targetReps, targetLoadKg, lastTime, enteredKg } = rig.now().next;
  assert.deepEqual(
    [number, targetReps, targetLoadKg, lastTime, enteredKg],
    [3, 9, 45, { reps: 7, loadKg: 37.5 }, null],
  );
});
