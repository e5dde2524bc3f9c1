import { scriptSet } from '../../src/simulation/index.js';
import { createWorkout } from '../../src/workout/index.js';

const STEP_MS = 10;
export const STARTED_AT = '2027-03-01T10:00:00.000Z';

/** A workout on a 100 Hz machine whose clock the test turns by hand. */
export function createRig({ startsAt = 'bottom', userId = null } = {}) {
  const machine = { cm: 0, kg: 20, zeroCm: 0, bootedAtMs: 0, isOn: true, afterGap: false };
  const events = [];
  let nowMs = 0;
  const clock = { nowMs: () => nowMs, dateMs: () => Date.parse(STARTED_AT) };
  const workout = createWorkout({
    identity: { id: 'session', gymId: 'gym', machineId: 'machine', userId },
    machineFunction: { id: 'press', muscleGroup: 'chest', startsAt },
    clock,
    onChange: (snapshot, event) => events.push({ event, snapshot, atMs: nowMs }),
  });

  function play({ durationMs, cmAt }) {
    for (let elapsedMs = STEP_MS; elapsedMs <= durationMs; elapsedMs += STEP_MS) {
      nowMs += STEP_MS;
      machine.cm = cmAt(elapsedMs);
      if (machine.isOn) {
        const { cm, kg, zeroCm, bootedAtMs, afterGap } = machine;
        workout.push({ tMs: nowMs - bootedAtMs, cm: cm - zeroCm, kg, afterGap });
        machine.afterGap = false;
      }
      workout.tick();
    }
  }

  /** An eased move, of which only the part from `fromShare` to `toShare` of the time is played. */
  function move(fromCm, toCm, ms, [fromShare, toShare] = [0, 1]) {
    const cmAt = (elapsedMs) =>
      fromCm + ((toCm - fromCm) * (1 - Math.cos(Math.PI * (fromShare + elapsedMs / ms)))) / 2;
    play({ durationMs: Math.round((toShare - fromShare) * ms), cmAt });
  }

  const wait = (ms) => move(machine.cm, machine.cm, ms);
  wait(1000);

  return {
    workout,
    machine,
    events,
    move,
    wait,
    now: workout.getSnapshot,
    nowMs: clock.nowMs,
    repCounts: () => workout.getSnapshot().sets.map((set) => set.reps.length),
    lift: (reps, set) => play(scriptSet({ reps, rangeCm: 30, startsAt, ...set })),

    start(plan) {
      workout.start({ targetSets: 2, targetReps: 3, restS: 15, loadKg: null, ...plan });
      wait(500);
    },

    powerOff() {
      machine.isOn = false;
      workout.loseSensor();
    },

    /** The sensor boots anew: its counter and its clock both restart from zero. */
    powerOn() {
      Object.assign(machine, { isOn: true, afterGap: true, zeroCm: machine.cm, bootedAtMs: nowMs });
    },
  };
}
