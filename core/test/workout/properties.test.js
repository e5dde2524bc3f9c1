import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/numbers.js';
import { joules } from '../truth.js';
import { createRig } from './rig.js';

const NEXT_STATES = {
  configured: ['configured', 'active'],
  active: ['active', 'resting', 'finished', 'aborted'],
  resting: ['resting', 'active', 'aborted'],
  finished: ['finished'],
  aborted: ['aborted'],
};

const between = (min, max) => fc.integer({ min, max });
const weighted = (weight, arbitrary) => ({ weight, arbitrary });

const action = fc.oneof(
  weighted(12, fc.record({ toCm: fc.constantFrom(0, 0, 15, 30, 45), ms: between(40, 150) })),
  weighted(3, fc.record({ waitMs: fc.constantFrom(100, 2000, 16_000) })),
  weighted(3, fc.record({ press: fc.constantFrom('skipRest', 'finishSet') })),
  weighted(1, fc.record({ togglePower: fc.constant(true) })),
);

const day = fc.record({
  startsAt: fc.constantFrom('bottom', 'top'),
  targetSets: between(1, 4),
  targetReps: between(1, 4),
  actions: fc.array(action, { minLength: 10, maxLength: 60, size: 'max' }),
});

/** Plays the actions, presses End, and gives the rig with the work truly done on it. */
function live({ startsAt, actions, ...plan }) {
  const rig = createRig({ startsAt });
  const shownJ = [];
  let liftedCm = 0;
  rig.start(plan);
  for (const { toCm, ms, waitMs, press, togglePower } of actions) {
    if (ms) {
      const nextCm = startsAt === 'top' ? -toCm : toCm;
      liftedCm += Math.max(0, nextCm - rig.machine.cm);
      rig.move(rig.machine.cm, nextCm, ms * 10);
    }
    if (waitMs) rig.wait(waitMs);
    if (press) rig.workout[press]();
    if (togglePower) (rig.machine.isOn ? rig.powerOff : rig.powerOn)();
    shownJ.push(rig.workout.workJ());
  }
  rig.workout.end();
  return { rig, plan, shownJ, trueJ: joules(20, liftedCm) };
}

const always = (name, check) =>
  test(name, () =>
    fc.assert(
      fc.property(day, (each) => check(live(each))),
      { seed: 7, numRuns: 200 },
    ),
  );

always('states follow the allowed transitions, and the workout ends exactly once', ({ rig }) => {
  let state = 'configured';
  for (const { snapshot } of rig.events) {
    assert.ok(NEXT_STATES[state].includes(snapshot.state), `${state} to ${snapshot.state}`);
    state = snapshot.state;
  }
  assert.equal(rig.events.filter(({ event }) => event === 'ended').length, 1);
  assert.equal(rig.events.at(-1).event, 'ended');
});

always('the record holds each rep that was counted, within the plan', ({ rig, plan }) => {
  const { session } = rig.now();
  const counted = rig.events.filter(({ event }) => event === 'rep_counted');
  assert.equal(session.totalReps, counted.length);
  assert.equal(sum(session.sets.map((set) => set.reps.length)), counted.length);
  assert.ok(session.sets.length <= plan.targetSets);
  for (const { reps, durationMs } of session.sets) {
    assert.ok(reps.length >= 1 && reps.length <= plan.targetReps);
    assert.ok(durationMs > 0);
  }
});

always('work never falls, covers the reps, and never exceeds what was lifted', (outcome) => {
  const { rig, shownJ, trueJ } = outcome;
  const { totalWorkJ, sets } = rig.now().session;
  const repsJ = sum(sets.flatMap((set) => set.reps.map((rep) => rep.workJ)));
  assert.deepEqual(
    shownJ,
    shownJ.toSorted((a, b) => a - b),
  );
  assert.ok(Math.abs(totalWorkJ - rig.workout.workJ()) < 0.01);
  assert.ok(totalWorkJ >= repsJ * 0.99 - 0.1, `${totalWorkJ} J in all, ${repsJ} J in reps`);
  assert.ok(totalWorkJ <= trueJ * 1.01 + 0.1, `${totalWorkJ} J credited, ${trueJ} J done`);
});

always('the record is frozen once it exists', ({ rig }) => {
  const frozen = structuredClone(rig.now());
  rig.powerOn();
  rig.lift(2);
  ['skipRest', 'finishSet', 'end', 'loseSensor'].forEach((control) => rig.workout[control]());
  assert.deepEqual(rig.now(), frozen);
});
