import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toKg } from '../../src/units.js';
import { assertNear, joules } from '../truth.js';
import { createRig, planOf, setsOf } from './rig.js';

const column = ({ sets }, name) => sets.map((set) => set[name]);
const loadsOf = (session) => setsOf(session).map(([, loadKg]) => loadKg);

/** One set for each pin, with `inRest` called before each but the first. */
function liftSets(rig, pinsKg, inRest = () => {}) {
  pinsKg.forEach((pinKg, position) => {
    if (position > 0) inRest(position);
    rig.nextSet();
    rig.lift(3, { pinKg });
  });
  return rig.finish();
}

/** One run of `[reps, pinKg]` parts, with a pause before each. */
function liftParts(rig, parts, pauseMs = 1500) {
  for (const [reps, pinKg] of parts) {
    rig.wait(pauseMs);
    rig.lift(reps, { pinKg });
  }
  return rig.finish();
}

function withoutLoadCell(setup) {
  const rig = createRig({ pinKg: 40 });
  rig.machine.hasLoadCell = false;
  rig.wait(1000);
  rig.start(setup);
  return rig;
}

test('a 40 kg stack is 40 kg at any pace', () => {
  const rig = createRig({ pinKg: 40 });
  rig.start({ targetSets: 3, targetReps: 2 });
  for (const ms of [2000, 900, 500]) {
    rig.rep({ liftMs: ms, lowerMs: ms });
    rig.rep({ liftMs: ms, lowerMs: ms });
    rig.nextSet();
  }
  assert.deepEqual(column(rig.finish(), 'loadKg').map(Math.round), [40, 40, 40]);
});

test('a pin moved down in mid-set splits the record, while the count goes on', () => {
  const rig = createRig();
  rig.start({ targetReps: 6 });
  const session = liftParts(rig, [
    [3, 40],
    [3, 25],
  ]);

  assert.deepEqual(rig.repCounts(), [6]);
  assert.deepEqual(setsOf(session).flat(), [3, 40, 3, 25]);
  assert.deepEqual(column(session, 'kind'), ['work', 'drop']);
  assert.deepEqual(column(session, 'index'), [1, 2]);
  assert.deepEqual(column(session, 'setNumber'), [1, 1]);
  assert.deepEqual(column(session, 'targetReps'), [6, 6]);
  assert.equal(session.sets[1].reps[0].index, 1);
  assertNear(session.sets[1].durationMs, 3 * 2000 + 2 * 300, 150);
  assertNear(session.totalWorkJ, joules(40, 90) + joules(25, 90), 4);
});

test('a heavier part is no drop set, and no part of a warm-up is', () => {
  const rig = createRig();
  rig.start(
    planOf([
      [4, null, 'warmup'],
      [9, null],
    ]),
  );
  rig.lift(2, { pinKg: 20 });
  rig.lift(2, { pinKg: 15 });
  rig.nextSet();
  const session = liftParts(rig, [
    [4, 20],
    [4, 40],
    [1, 80],
  ]);
  assert.deepEqual(setsOf(session).flat(), [2, 20, 2, 15, 4, 20, 4, 40, 1, 80]);
  assert.deepEqual(column(session, 'kind'), ['warmup', 'warmup', 'work', 'work', 'work']);
});

test('one odd reading, with no time to move the pin, splits nothing', () => {
  const rig = createRig();
  rig.start({ targetReps: 5 });
  assert.deepEqual(
    setsOf(
      liftParts(
        rig,
        [
          [2, 40],
          [1, 31],
          [2, 40],
        ],
        0,
      ),
    ),
    [[5, 40]],
  );
});

test('an entered load holds until the pin moves, and from there the load is measured', () => {
  const rig = createRig();
  rig.start({ targetSets: 5, loadKg: 40 });
  const session = liftSets(rig, [40.5, 40.5, 35, 25, 40.5]);
  assert.deepEqual(loadsOf(session), [40, 40, 35, 25, 40.5]);
  assert.deepEqual(column(session, 'loadSource').slice(1, 3), ['entered', 'measured']);
  assert.deepEqual(rig.now().questions, []);
});

test('an entered load ends when one small plate is added to a heavy stack', () => {
  const rig = createRig();
  rig.start({ loadKg: 100 });
  assert.deepEqual(loadsOf(liftSets(rig, [100, 102.5])), [100, 102.5]);
});

test('an entered load is stored exactly as given', () => {
  for (const loadKg of [13.75, toKg(135, 'lb')]) {
    const rig = createRig();
    rig.start({ loadKg });
    assert.deepEqual(loadsOf(liftSets(rig, [loadKg + 0.3])), [loadKg]);
  }
});

test('a measured load is stored with no false digits in the lifter’s unit', () => {
  const rig = createRig();
  rig.start({}, { weightUnit: 'lb' });
  assert.deepEqual(column(liftSets(rig, [toKg(135, 'lb')]), 'loadKg'), [toKg(135, 'lb')]);
});

test('a load typed in Setup is not the warm-up’s', () => {
  const rig = createRig();
  rig.start(
    planOf(
      [
        [3, 20, 'warmup'],
        [3, 41],
      ],
      { enteredKg: 41 },
    ),
  );
  assert.deepEqual([loadsOf(liftSets(rig, [15, 40])), rig.now().questions], [[15, 41], []]);
});

test('a load entered in rest applies from the next set, and one out of range is ignored', () => {
  const rig = createRig();
  rig.start({ targetSets: 4, loadKg: 19 });
  const entries = [undefined, 21, 3555, null];
  const session = liftSets(rig, [20, 20, 20, 20], (set) => rig.workout.enterLoad(entries[set]));
  assert.deepEqual(loadsOf(session), [19, 21, 21, 20]);
  assert.deepEqual(column(session, 'targetLoadKg'), [19, 21, 21, null]);
});

test('a load entered on the day leaves a trainer’s targets as they are', () => {
  const rig = createRig();
  rig.start(
    planOf(
      [
        [3, 40],
        [3, 40],
      ],
      { id: 'plan' },
    ),
  );
  const session = liftSets(rig, [40, 35], () => rig.workout.enterLoad(35));
  assert.deepEqual([loadsOf(session), column(session, 'targetLoadKg')].flat(), [40, 35, 40, 40]);
});

for (const [isTaken, loadKg] of [
  [true, 55],
  [false, 40],
]) {
  test(`40 entered and 55 measured is asked about once, and ${isTaken} stores ${loadKg}`, () => {
    const rig = createRig();
    rig.start({ loadKg: 40 });
    assert.deepEqual(loadsOf(liftSets(rig, [55, 55])), [40, 40]);
    const asked = rig.now().questions.map((each) => [each.code, Math.round(each.measuredKg)]);
    assert.deepEqual(asked, [['load_differs', 55]]);

    rig.answer(isTaken);
    assert.deepEqual([loadsOf(rig.now().session), rig.now().questions], [[loadKg, loadKg], []]);
    assertNear(rig.now().session.totalWorkJ, joules(55, 180), 6);
  });
}

test('a first rep on the wrong pin is stored as it was, once the pin is put right', () => {
  const rig = createRig();
  rig.start({ targetReps: 4, loadKg: 41 });
  assert.deepEqual(
    setsOf(
      liftParts(rig, [
        [1, 20],
        [3, 40],
      ]),
    ).flat(),
    [1, 20, 3, 41],
  );
  assert.deepEqual(rig.now().questions, []);
});

test('with no load reading, work uses the entered load, live and in the record', () => {
  const rig = withoutLoadCell({ targetSets: 1, loadKg: 40 });
  rig.move(0, 30, 1000);
  rig.wait(200);
  assertNear(rig.workout.workJ(), joules(40, 30), 2);
  rig.move(30, 0, 1000);
  rig.lift(2);

  const { totalWorkJ, sets } = rig.finish();
  assertNear(totalWorkJ, 353, 1.5);
  assertNear(sets[0].reps[2].meanPowerW, joules(40, 30), 8);
  assert.deepEqual([sets[0].loadKg, sets[0].reps[2].peakKg, rig.now().questions], [40, 40, []]);
});

test('a load cell that reads nothing is no reading', () => {
  const rig = createRig();
  rig.start({ targetSets: 1, loadKg: 40 });
  const session = liftSets(rig, [0]);
  assert.deepEqual([loadsOf(session), rig.now().questions], [[40], []]);
  assertNear(session.totalWorkJ, 353, 1.5);
  assert.equal(rig.now().hasLoadReading, false);
});

test('with no reading, a target is not a load until one tap makes it so', () => {
  const rig = withoutLoadCell(
    planOf([
      [3, 20],
      [3, 40],
      [3, 40],
    ]),
  );
  const unanswered = liftSets(rig, [20, 40, 40]);
  assert.deepEqual([loadsOf(unanswered), unanswered.totalWorkJ], [[0, 0, 0], 0]);

  const { questions } = rig.now();
  assert.deepEqual(
    questions.flatMap(({ code, loadKg }) => [code, loadKg]),
    ['load_unknown', 20, 'load_unknown', 40],
  );
  questions.forEach(({ id }) => rig.workout.answer(id, true));
  assert.deepEqual([loadsOf(rig.now().session), rig.now().questions], [[20, 40, 40], []]);
  assertNear(rig.now().session.totalWorkJ, joules(100, 90), 4);
});

test('a target that was not the load is not asked about again', () => {
  const rig = withoutLoadCell(
    planOf([
      [3, 40],
      [3, 40],
    ]),
  );
  const session = liftSets(rig, [30, 30], () => rig.answer(false));
  assert.deepEqual(
    [column(session, 'loadSource'), rig.now().questions],
    [['unknown', 'unknown'], []],
  );
});

for (const [how, failure] of [
  ['falls silent', { hasLoadCell: false }],
  ['reads nothing', { pinKg: 0 }],
]) {
  test(`a load cell that ${how} for most of a set lowers neither its load nor its work`, () => {
    const rig = createRig({ pinKg: 40 });
    rig.start({ targetReps: 5 });
    rig.rep({ pauseMs: 2000 });
    rig.move(0, 30, 1000, [0, 0.4]);
    Object.assign(rig.machine, failure);
    rig.move(0, 30, 1000, [0.4, 1]);
    rig.move(30, 0, 1000);
    rig.lift(3);

    const session = rig.finish();
    assert.deepEqual(setsOf(session), [[5, 40]]);
    assertNear(session.totalWorkJ, joules(40, 150), 12);
  });
}
