import { sum } from '../numbers.js';
import { createCounting } from './counting.js';
import { createGuides } from './guides.js';
import { createIntents } from './intents.js';
import { createRuns } from './runs.js';
import { toSession } from './session.js';
import { joulesOf } from './sets.js';
import { toSnapshot } from './snapshot.js';
import { abandoned, createTransitions, newWorkout } from './transitions.js';

/**
 * One person's workout on one function. Samples, ticks and taps change its log, and the screens
 * and the record are both made from that:
 *
 *   samples ── runs ── counting ─┬─ transitions ── log ── sets, questions, cue ── snapshot, session
 *                taps ── intents ┘
 *
 * `clock` has a steady `nowMs()` for deadlines and a calendar `dateMs()` for the record.
 * `onChange(snapshot, event)` follows every change; call `tick()` often so that deadlines pass.
 * On "Not me", `onHandOver(session)` takes the owner's record and returns an id for the stranger's.
 */
export function createWorkout({ clock, onChange, onHandOver, ...subject }) {
  const workout = newWorkout(subject);
  let snapshot = toSnapshot(workout);

  const getSnapshot = () => snapshot;
  function publish(event) {
    snapshot = toSnapshot(workout, snapshot);
    onChange(snapshot, event);
  }

  const { startsAt } = workout.machineFunction;
  const runs = createRuns({
    startsAt,
    clock,
    onCount: (rep) => counting.count(rep),
    onSettle: (rep) => counting.settle(rep),
    onTrouble: (reason) => counting.giveNotice(reason),
  });
  const transitions = createTransitions({ workout, runs, clock });
  const parts = { workout, transitions, runs, clock, getSnapshot, publish };
  const counting = createCounting(parts);
  const guides = createGuides(runs, startsAt);

  return {
    ...createIntents({ ...parts, counting, onHandOver }),
    tick: counting.tick,
    getSnapshot,

    push({ tMs, cm, kg, afterGap }) {
      const { isSensorLost, hasLoadReading } = workout;
      if (isSensorLost) {
        transitions.resume();
        publish('sensor_back');
      }
      if (afterGap || isSensorLost) runs.markGap();
      if (hasLoadReading === (kg === null)) {
        workout.hasLoadReading = kg !== null;
        publish('reading_changed');
      }
      runs.push(tMs, cm, kg);
    },

    loseSensor() {
      runs.detector.settle();
      if (transitions.isOver() || workout.isSensorLost) return;
      transitions.pause();
      publish('sensor_lost');
    },

    /** The record of a workout still under way, to be saved in case the app is killed. */
    progress() {
      const state = transitions.is('resting') ? 'resting' : 'active';
      return toSession({ ...workout, ...abandoned(workout, null), state }, snapshot.sets);
    },

    /** Work so far, the lift under way included. */
    workJ() {
      const { sets } = snapshot;
      const spareJ = transitions.isInSet() ? joulesOf(runs.spareWork(), sets.at(-1)) : 0;
      return sum(sets.map(({ workJ }) => workJ)) + spareJ;
    },

    isHomeWithin: runs.detector.isHomeWithin,
    positionCm: () => runs.detector.positionCm,
    usualMarkCm: () => guides.usualMarkCm(snapshot),
    tempoPath: () => guides.tempoPath(snapshot),
  };
}
