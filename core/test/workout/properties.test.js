import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNear, joules } from '../truth.js';
import { createRig, RUN_END_MS } from './rig.js';

const NEXT_STATES = {
  configured: ['configured', 'active'],
  active: ['active', 'resting', 'finished', 'aborted'],
  resting: ['resting', 'active', 'finished', 'aborted'],
  finished: ['finished', 'resting'],
  aborted: ['aborted'],
};
// Every rep has its own range, by which it is found again in the record.
const rangeOfRep = (position) => 25 + 0.6 * position;

const oneOf = (...values) => fc.constantFrom(...values);
const seldom = (oneIn, arbitrary) =>
  fc.oneof({ weight: oneIn - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
const tap = oneOf('skipRest', 'skipRest', 'finishSet', 'addSet', 'extendRest', 'yes', 'no');

const rep = fc.record({
  pauseMs: oneOf(300, 300, 300, 300, 1200, 2000, 4500, 9000, 14_000),
  strokeMs: oneOf(700, 1000, 1600),
  newPinKg: seldom(6, oneOf(15, 25, 40, 42.5, 80)),
  tapBefore: seldom(5, tap),
  tapAtFarEnd: seldom(8, tap),
  dropout: seldom(10, oneOf('in the pause', 'in the rep')),
});

const day = fc.record({
  startsAt: oneOf('bottom', 'top'),
  targetSets: fc.integer({ min: 2, max: 6 }),
  targetReps: fc.integer({ min: 1, max: 5 }),
  loadKg: oneOf(null, 20),
  reps: fc.array(rep, { minLength: 4, maxLength: 24, size: 'max' }),
  answerOnSummary: oneOf(null, true, false),
});

const total = (values) => values.reduce((a, b) => a + b, 0);
const uncountedRuns = ({ questions }) => questions.filter(({ code }) => code === 'uncounted_run');

/** Lifts the day's reps, and notes the truth about each, and what the lifter saw and tapped. */
function live({ startsAt, reps, answerOnSummary, ...setup }) {
  const rig = createRig({ startsAt });
  const { workout, machine } = rig;
  const lifted = [];
  let leftOut = 0;

  function answer(question, isYes) {
    if (question?.code === 'uncounted_run' && !isYes) leftOut += question.repCount;
    // A lifter who is asked about the load tells the truth.
    if (question) workout.answer(question.id, isYes || question.code === 'load_differs');
  }

  function press(button) {
    if (button === 'yes' || button === 'no') answer(rig.now().question, button === 'yes');
    else if (button) workout[button]();
  }

  function unheard(isOff, step) {
    if (isOff) rig.powerOff();
    step();
    if (isOff) rig.powerOn();
  }

  rig.start(setup);
  reps.forEach((script, position) => {
    const { strokeMs, newPinKg, tapBefore, tapAtFarEnd, dropout } = script;
    const rangeCm = rangeOfRep(position);
    const farCm = startsAt === 'top' ? -rangeCm : rangeCm;
    const pausedAtMs = rig.nowMs();
    rig.wait(200);
    press(tapBefore);
    unheard(dropout === 'in the pause', () => rig.wait(script.pauseMs - 200));
    machine.pinKg = newPinKg ?? machine.pinKg;
    if (newPinKg || dropout === 'in the pause') rig.wait(800);

    const pauseMs = rig.nowMs() - pausedAtMs;
    rig.move(0, farCm, strokeMs, [0, 0.6]);
    unheard(dropout === 'in the rep', () => {
      rig.move(0, farCm, strokeMs, [0.6, 1]);
      press(tapAtFarEnd);
      rig.move(farCm, 0, strokeMs, [0, 0.4]);
    });
    const wasSetOpen = rig.now().state === 'active';
    rig.move(farCm, 0, strokeMs, [0.4, 1]);

    const isRunGoingOn = pauseMs < 3000 && !dropout && !tapBefore && !tapAtFarEnd;
    const isCut = dropout === 'in the rep';
    lifted.push({ rangeCm, pinKg: machine.pinKg, isCut, isRunGoingOn, wasSetOpen });
  });
  rig.wait(RUN_END_MS);

  const onScreen = { counts: rig.repCounts(), workJ: workout.workJ() };
  workout.end();
  const unanswered = rig.now().session;
  if (answerOnSummary !== null)
    uncountedRuns(rig.now()).forEach((each) => answer(each, answerOnSummary));
  answer(rig.now().questions.find(({ code }) => code === 'load_differs'));

  const { session, repsAfterEnd } = rig.now();
  const stillOffered = total(uncountedRuns(rig.now()).map(({ repCount }) => repCount));
  const stored = session.sets.flatMap((set) => set.reps.map((record) => ({ record, set })));
  for (const truth of lifted) {
    truth.copies = stored.filter(({ record }) => Math.abs(record.rangeCm - truth.rangeCm) < 0.3);
    truth.set = truth.copies[0]?.set;
  }
  const shownAsUncounted = leftOut + stillOffered + repsAfterEnd;
  return { rig, lifted, stored, session, unanswered, onScreen, shownAsUncounted };
}

const PROPERTIES = {
  'each rep is stored once, in order, or was shown as uncounted'({
    lifted,
    stored,
    shownAsUncounted,
  }) {
    assert.ok(lifted.every(({ copies }) => copies.length <= 1));
    assert.deepEqual(
      lifted.flatMap(({ copies }) => copies),
      stored,
    );
    assert.equal(lifted.filter(({ set, isCut }) => !set && !isCut).length, shownAsUncounted);
  },

  'a rep lifted in an open set is stored'({ lifted }) {
    assert.ok(lifted.every(({ set, isCut, wasSetOpen }) => set || isCut || !wasSetOpen));
  },

  'only a tap or the sensor parts a run'({ lifted }) {
    lifted.forEach(({ isRunGoingOn, set }, position) => {
      const before = lifted[position - 1];
      if (isRunGoingOn && before && !before.isCut)
        assert.equal(set?.setNumber, before.set?.setNumber);
    });
  },

  'each rep is stored under the load that it lifted'({ lifted }) {
    for (const { set, pinKg } of lifted)
      if (set) assertNear(set.loadKg, pinKg, 0.015 * pinKg, 'load');
  },

  'the work is that of the stored reps, and at most the cut ones besides'({ lifted, session }) {
    const workOf = (isIn) =>
      total(lifted.filter(isIn).map((each) => joules(each.pinKg, each.rangeCm)));
    assert.ok(session.totalWorkJ >= 0.985 * workOf(({ set }) => set));
    assert.ok(session.totalWorkJ <= 1.015 * workOf(({ set, isCut }) => set || isCut));
  },

  'the screen and the record agree'({ unanswered, onScreen }) {
    const storedCounts = onScreen.counts.map((_, position) =>
      total(unanswered.sets.map((set) => (set.setNumber === position + 1 ? set.reps.length : 0))),
    );
    assert.deepEqual(
      [storedCounts, unanswered.totalReps],
      [onScreen.counts, total(onScreen.counts)],
    );
    assertNear(unanswered.totalWorkJ, onScreen.workJ, 0.01, 'work');
  },

  'states follow the allowed transitions, and the workout ends exactly once'({ rig }) {
    let state = 'configured';
    for (const { snapshot } of rig.events) {
      assert.ok(NEXT_STATES[state].includes(snapshot.state), `${state} to ${snapshot.state}`);
      state = snapshot.state;
    }
    assert.equal(rig.events.filter(({ event }) => event === 'ended').length, 1);
  },
};

test('whatever is lifted and tapped, through rests, pin changes and dropouts, is told truly', () => {
  const property = fc.property(day, (each) => {
    const outcome = live(each);
    for (const check of Object.values(PROPERTIES)) check(outcome);
  });
  fc.assert(property, { seed: Number(process.env.SEED ?? 7), numRuns: 300 });
});
