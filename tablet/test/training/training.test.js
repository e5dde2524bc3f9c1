import { scriptSet } from '@gym-station/core/simulation';
import { createTraining } from '../../services/training/createTraining.js';
import { createVisit } from '../../services/visit/createVisit.js';
import { SCALES } from '../station/support.js';

const STEP_MS = 10;
const STATION = {
  config: { gymId: 'g1', machineId: 'm1' },
  machine: { functions: [{ id: 'f1', muscleGroup: 'back', startsAt: 'bottom' }] },
  calibration: { ...SCALES, updatedAt: '2027-01-01T09:00:00Z' },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a set and lifts until the very sample that counts its first rep. */
function atFirstCount() {
  const station = { getState: () => STATION };
  const visit = createVisit({ station });
  const saved = [];
  let feed;
  const training = createTraining({
    station,
    visit,
    sensorLink: {
      getState: () => ({ status: 'connected' }),
      onState: () => () => {},
      onSample: (listener) => ((feed = listener), () => {}),
    },
    sessions: { save: ({ state, totalReps }) => saved.push({ state, totalReps }) },
    coach: { announce() {} },
    newId: () => 's1',
  });

  const lift = scriptSet({ reps: 2, rangeCm: 30 });
  let tMs = 0;
  function step() {
    tMs += STEP_MS;
    const counts = Math.round(lift.cmAt(Math.max(0, tMs - 1_000)) / SCALES.cmPerCount);
    feed({ tMs, counts, raw: SCALES.tareRaw + 20 / SCALES.kgPerRaw });
  }

  // Start comes before the first sample, as it can when a calibration has only just arrived.
  visit.begin();
  training.start({ targetSets: 1, targetReps: 10, restS: 60, loadKg: null });
  while (training.getState().repCount === 0 && tMs < lift.durationMs) {
    jest.advanceTimersByTime(STEP_MS);
    step();
  }
  return { training, visit, saved, step };
}

const repsShown = (training) => training.getState().workout.sets[0].reps.length;

test('the count comes first, and the rest of the rep follows even if the sensor goes quiet', () => {
  const { training, saved } = atFirstCount();
  expect([training.getState().repCount, repsShown(training)]).toEqual([1, 0]);

  jest.advanceTimersByTime(150);
  expect(repsShown(training)).toBe(1);
  expect(saved).toEqual([{ state: 'active', totalReps: 1 }]);
});

test('a rep is saved while timers are stopped, as they are in the background', () => {
  const { saved, step } = atFirstCount();
  jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 150);
  step();
  expect(saved).toEqual([{ state: 'active', totalReps: 1 }]);
});

test('a visit that ends on the count keeps that rep, and leaves nothing for the next', () => {
  const { training, visit, saved, step } = atFirstCount();
  visit.end();
  expect(saved.at(-1)).toEqual({ state: 'aborted', totalReps: 1 });

  visit.begin();
  jest.advanceTimersByTime(150);
  step();
  expect(training.getState()).toMatchObject({ repCount: 0, workout: { sets: [] } });
});
