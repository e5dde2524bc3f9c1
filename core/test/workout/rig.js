import { createSampleConverter, createStreamDecoder, encodeFrame } from '../../src/sensor/index.js';
import { scriptSet } from '../../src/simulation/index.js';
import { createWorkout, planFromSetup } from '../../src/workout/index.js';

export const STARTED_AT = '2027-03-01T10:00:00.000Z';
/** Long enough for any run to be over. */
export const RUN_END_MS = 4000;

const STEP_MS = 20;
const TICK_MS = 100;
const CALIBRATION = { tareRaw: 8000, kgPerRaw: 0.001, cmPerCount: 0.01, direction: 1 };

/** A workout on a stack with mass, heard through real frames, whose clock the test turns by hand. */
export function createRig({ startsAt = 'bottom', userId = null, pinKg = 20 } = {}) {
  const machine = { cm: 0, pinKg, hasLoadCell: true, isOn: true, zeroCm: 0, bootedAtMs: 0 };
  const events = [];
  const handedOver = [];
  let nowMs = 0;
  const workout = createWorkout({
    identity: { id: 'session', gymId: 'gym', machineId: 'machine', userId },
    ownerName: userId,
    machineFunction: { id: 'press', muscleGroup: 'chest', startsAt },
    clock: { nowMs: () => nowMs, dateMs: () => Date.parse(STARTED_AT) },
    onChange: (snapshot, event) => events.push({ event, snapshot, atMs: nowMs }),
    onHandOver: (session) => `after-${handedOver.push(session)}`,
  });
  const convert = createSampleConverter(CALIBRATION);
  const decoder = createStreamDecoder((sample) => workout.push(convert(sample)));

  function send(accelerationMps2) {
    const clockMs = nowMs - machine.bootedAtMs;
    const readKg = machine.pinKg * Math.max(0, 1 + accelerationMps2 / 9.81);
    const raw = Math.round(CALIBRATION.tareRaw + readKg / CALIBRATION.kgPerRaw);
    const counts = Math.round((machine.cm - machine.zeroCm) / CALIBRATION.cmPerCount);
    if (machine.hasLoadCell) decoder.pushLoadFrame(encodeFrame({ clockMs, value: raw }));
    decoder.pushEncoderFrame(encodeFrame({ clockMs, value: counts }));
  }

  function play({ durationMs, cmAt }) {
    for (let atMs = STEP_MS; atMs <= durationMs; atMs += STEP_MS) {
      nowMs += STEP_MS;
      machine.cm = cmAt(atMs);
      // A centimetre per square millisecond is 10,000 m/s².
      if (machine.isOn) send(10_000 * (cmAt(atMs - 1) - 2 * machine.cm + cmAt(atMs + 1)));
      if (nowMs % TICK_MS === 0) workout.tick();
    }
  }

  /** An eased move, of which only the part from `fromShare` to `toShare` of the time is played. */
  function move(fromCm, toCm, ms, [fromShare, toShare] = [0, 1]) {
    const cmAt = (elapsedMs) =>
      fromCm + ((toCm - fromCm) * (1 - Math.cos(Math.PI * (fromShare + elapsedMs / ms)))) / 2;
    play({ durationMs: Math.round((toShare - fromShare) * ms), cmAt });
  }

  const wait = (ms) => move(machine.cm, machine.cm, ms);
  const now = workout.getSnapshot;
  wait(1000);

  return {
    workout,
    machine,
    events,
    handedOver,
    move,
    wait,
    now,
    nowMs: () => nowMs,
    repCounts: () => now().sets.map((set) => set.reps.length),
    answer: (isYes) => workout.answer(now().question.id, isYes),

    /** Takes a plan, or Setup's steppers where they differ from 2 sets of 3 with 15 s of rest. */
    start(setup = {}, lifter = undefined) {
      const steppers = { targetSets: 2, targetReps: 3, restS: 15, loadKg: null, ...setup };
      workout.start(setup.sets ? setup : planFromSetup(steppers), lifter);
      wait(500);
    },

    lift(reps, { pinKg: kg = machine.pinKg, ...set } = {}) {
      if (kg !== machine.pinKg) {
        machine.pinKg = kg;
        wait(100);
      }
      play(scriptSet({ reps, rangeCm: 30, startsAt, ...set }));
    },

    /** One rep from the bottom, at its own pace. */
    rep({ rangeCm = 30, liftMs = 1000, holdMs = 0, lowerMs = 1000, pauseMs = 700 } = {}) {
      move(0, rangeCm, liftMs);
      wait(holdMs);
      move(rangeCm, 0, lowerMs);
      wait(pauseMs);
    },

    /** Lets the run end, and skips what is left of the rest. */
    nextSet() {
      wait(RUN_END_MS);
      workout.skipRest();
    },

    /** Lets the run end, presses End if the workout still goes on, and gives its record. */
    finish() {
      wait(RUN_END_MS);
      workout.end();
      return now().session;
    },

    powerOff() {
      machine.isOn = false;
      decoder.markLinkLost();
      workout.loseSensor();
    },

    /** The sensor boots anew: its counter and its clock both restart from zero. */
    powerOn() {
      Object.assign(machine, { isOn: true, zeroCm: machine.cm, bootedAtMs: nowMs });
    },
  };
}

/** Each stored set as `[reps, load]`, with a measured load to the nearest half kilogram. */
export const setsOf = ({ sets }) =>
  sets.map(({ reps, loadKg, loadSource }) => [
    reps.length,
    loadSource === 'measured' ? Math.round(loadKg * 2) / 2 : loadKg,
  ]);

/** A plan of work sets from `[reps, loadKg]` pairs. */
export const planOf = (pairs, more) => ({
  sets: pairs.map(([reps, loadKg, kind = 'work']) => ({ kind, reps, loadKg, restS: 15 })),
  ...more,
});
