import {
  areAlike,
  fromEachPause,
  fromWorkingPosition,
  isMostlyBack,
  lengthCm,
  reachCm,
  remainingCm,
  splitEfforts,
  wayBack,
  wayOut,
} from './attempt.js';
import { MIN_RANGE_CM, NEAR_CM } from './thresholds.js';

// Each condition is asked of `{ attempt, stroke, machine, previous }`: the strokes since the load
// left rest, the latest of them, the entry of MACHINES, and any rep or lone dip just before.

const isRebound = ({ attempt, stroke }) => attempt.length === 1 && stroke.mayBeRebound;
const isCut = ({ attempt }) => attempt[0].isCut;
const hasRange = ({ attempt }) => reachCm(attempt) >= MIN_RANGE_CM;
const isPastRacking = ({ attempt, machine }) => reachCm(attempt) >= machine.sureRangeCm;

const isReturning = ({ stroke, machine }) => stroke.direction !== machine.outward;
const isHome = ({ attempt }) => remainingCm(attempt) <= NEAR_CM;
const gaveBackMost = ({ attempt }) => isMostlyBack(attempt);
const wentAsBefore = ({ attempt, previous }) =>
  previous?.isCounted && areAlike(previous.way, wayOut(attempt));
const cameAsBefore = (now) =>
  now.previous && isReturning(now) && areAlike(now.previous.way, wayBack(now.attempt));
const isSureRep = (now) => isPastRacking(now) || wentAsBefore(now);
const isLoneDip = (now) => !isPastRacking(now) && (isHome(now) || gaveBackMost(now));

function isBackAtPause(now) {
  const fromPause = { ...now, attempt: fromWorkingPosition(now.attempt) };
  return gaveBackMost(fromPause) && isPastRacking(fromPause);
}

const isSecondEffort = ({ attempt }) => splitEfforts(attempt).length >= 2;
const isThirdEffort = ({ attempt }) => splitEfforts(attempt).length >= 3;
const hasPaused = ({ attempt }) => fromEachPause(attempt).length > 0;
const isLongStroke = ({ stroke, machine }) => lengthCm(stroke) >= machine.sureRangeCm;
const isInLongStroke = (now) => now.stroke.end === null && isLongStroke(now);
const isLongReturn = (now) => isReturning(now) && isLongStroke(now);
const isSettingOff = (now) => now.stroke.end === null && !isReturning(now);

const ARRIVES = ['stops', 'turnsOut'];
const PEAKS = ['stops', 'turnsBack'];

const OVERTIME = [
  // Two efforts that outlast a rep between them were two reps.
  { on: ['timeUp'], when: isSecondEffort, act: 'countEfforts', to: 'away' },
  // The lifter waited in position, so the clock runs from there.
  { on: ['timeUp'], when: hasPaused, act: 'startFromPause', to: 'away' },
  // It is still on its way.
  { on: ['timeUp'], when: isInLongStroke, act: 'discard', to: 'resting' },
  // It is being held where the last rep turned.
  { on: ['timeUp'], when: wentAsBefore, act: 'discard', to: 'resting' },
  // The next few centimetres will tell a lift from a sway.
  { on: ['timeUp'], when: isSettingOff },
  // A long hold and a wait in position look alike until the load moves on.
  { on: ['timeUp'], to: 'parked' },
];

/**
 * How strokes become reps. In each state, the first row that fits an event acts and names the next.
 *
 *   turnsOut, setsOff  a stroke away from rest: as it ends the one before, and as it begins
 *   turnsBack          a stroke towards rest begins
 *   stops              a stroke ends in stillness
 *   comesHome          the load is on its way back, and near the baseline
 *   timeUp             the attempt has had its 15 s, or a counted rep its time to land
 */
export const REP_STATES = {
  resting: [
    // Wherever the load rests is the baseline, so set-downs and drift need no rule.
    { on: ['setsOff'], act: 'begin', to: 'leaving' },
  ],

  leaving: [
    // The floor threw it up, not the lifter.
    { on: ['turnsBack'], when: isRebound, to: 'resting' },
    // It waited less than a rep's length out, with the slack taken up.
    { on: PEAKS, when: hasPaused, act: 'startFromPause', to: 'away' },
    // Too far for a fidget.
    { on: PEAKS, when: hasRange, to: 'away' },
    // It came out of a gap, so it may have gone much further than was seen.
    { on: ['turnsBack'], when: isCut, to: 'away' },
    // Slack was taken up, or joints gave. The lift has not begun.
    { on: ARRIVES, when: isHome, to: 'resting' },
    ...OVERTIME,
  ],

  away: [
    // It left rest and has returned.
    { on: ['comesHome'], when: isSureRep, act: 'count', to: 'landing' },
    // Reps repeat themselves: short ones in a row, or the one after a sled thrown past its start.
    { on: ARRIVES, when: cameAsBefore, act: 'count', to: 'landing' },
    // Racking dips the load once. Only a second dip like it will show that this was a rep.
    { on: ARRIVES, when: isLoneDip, act: 'keepInDoubt', to: 'resting' },
    // Lifters who keep the tension on end a rep short of rest.
    { on: ARRIVES, when: gaveBackMost, act: 'count', to: 'landing' },
    // To stop where it paused on the way out is one more pause. To turn there is to work from it.
    { on: ['turnsOut'], when: isBackAtPause, act: 'count', to: 'landing' },
    // A sticking point is passed or given up by the third try, so this is the top of short reps.
    { on: ['turnsBack'], when: isThirdEffort, act: 'countEfforts', to: 'away' },
    ...OVERTIME,
  ],

  landing: [
    // The next rep ends this one.
    { on: ['setsOff'], act: 'begin', to: 'leaving' },
    // A stop short of home may be a pause on the way there, so that one waits.
    { on: ['stops'], when: isHome, act: 'settle', to: 'resting' },
    // What is left of the stroke is a crawl, or the lifter has stopped for good.
    { on: ['timeUp'], act: 'settle', to: 'resting' },
  ],

  parked: [
    // It goes on from there, so that was the starting position.
    { on: ['setsOff'], act: 'begin', to: 'leaving' },
    // It came back, so that was the far end of a rep.
    { on: ['comesHome', ...ARRIVES], when: isLongReturn, act: 'discard', to: 'resting' },
    // It was only on the rack.
    { on: ['comesHome'], to: 'resting' },
  ],
};
