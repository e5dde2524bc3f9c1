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

// Each condition is asked of `{ attempt, machine, previous }`: the strokes since the load left rest,
// the entry of MACHINES, and the rep or lone dip just before this one, if there was one.

const isRebound = ({ attempt }) => attempt.length === 1 && attempt[0].mayBeRebound;
const hasRange = ({ attempt }) => reachCm(attempt) >= MIN_RANGE_CM;
const isInSlack = ({ attempt, machine }) => remainingCm(attempt) <= machine.slackCm;
const isHome = ({ attempt }) => remainingCm(attempt) <= NEAR_CM;
const gaveBackMost = ({ attempt }) => isMostlyBack(attempt);
const hasSureRange = ({ attempt, machine }) => reachCm(attempt) >= machine.sureRangeCm;
const hasPaused = ({ attempt }) => fromEachPause(attempt).length > 0;
const isSecondEffort = ({ attempt }) => splitEfforts(attempt).length >= 2;
const isThirdEffort = ({ attempt }) => splitEfforts(attempt).length >= 3;
const isLongStroke = ({ attempt, machine }) => lengthCm(attempt.at(-1)) >= machine.sureRangeCm;

const retracesPrevious = ({ attempt, previous }) =>
  previous !== null && areAlike(previous.way, wayBack(attempt));

const isSureRep = (now) =>
  hasSureRange(now) || (now.previous?.isCounted && areAlike(now.previous.way, wayOut(now.attempt)));

const isLoneDip = (now) => !hasSureRange(now) && (isHome(now) || gaveBackMost(now));

function isBackAtPause({ attempt, machine }) {
  const rep = fromWorkingPosition(attempt);
  return isMostlyBack(rep) && reachCm(rep) >= machine.sureRangeCm;
}

const isInFullStroke = (now) => now.attempt.at(-1).end === null && isLongStroke(now);
const wentOn = ({ attempt, isOverdue }) => !isOverdue && reachCm(attempt) >= MIN_RANGE_CM;

const ARRIVES = ['stops', 'turnsOut'];
const PEAKS = ['stops', 'turnsBack'];

const OVERTIME = [
  // Two efforts that outlast a rep between them were two reps.
  { on: ['timeUp'], when: isSecondEffort, then: 'countEfforts', to: 'away' },
  // The lifter waited in position, so the clock runs from there.
  { on: ['timeUp'], when: hasPaused, then: 'startFromPause', to: 'away' },
  // It is still on its way, and can no longer count.
  { on: ['timeUp'], when: isInFullStroke, then: 'discard', to: 'resting' },
  // A long hold and a wait in position look alike until the load moves on.
  { on: ['timeUp'], then: 'park', to: 'parked' },
];

/**
 * How strokes become reps. In each state, the first row that fits an event acts and names the next.
 *
 *   turnsOut, setsOff  a stroke away from rest shows itself: before it joins the attempt, and after
 *   turnsBack          a stroke towards rest shows itself
 *   stops              the load is still
 *   comesHome          it is coming back, and is near the baseline
 *   timeUp             the rep has had its 15 s, or a counted one its time to land
 */
export const REP_STATES = {
  resting: [
    // Wherever the load rests is the baseline, so set-downs and drift need no rule.
    { on: ['setsOff'], then: 'begin', to: 'leaving' },
  ],

  leaving: [
    // The floor threw it up, not the lifter.
    { on: ['turnsBack'], when: isRebound, to: 'resting' },
    // Too far for a fidget.
    { on: PEAKS, when: hasRange, to: 'away' },
    // Slack was taken up, or joints gave. The lift has not begun.
    { on: ARRIVES, when: isInSlack, to: 'resting' },
    ...OVERTIME,
  ],

  away: [
    // It left rest and has returned.
    { on: ['comesHome'], when: isSureRep, then: 'count', to: 'landing' },
    // It came back the way of the one before: short reps in a row, or a sled thrown past its start.
    { on: ARRIVES, when: retracesPrevious, then: 'count', to: 'landing' },
    // Racking dips the load once. Only a second dip like it will show that this was a rep.
    { on: ARRIVES, when: isLoneDip, then: 'keepInDoubt', to: 'resting' },
    // Lifters who keep the tension on end a rep short of rest.
    { on: ARRIVES, when: gaveBackMost, then: 'count', to: 'landing' },
    // To stop where it paused on the way out is one more pause. To turn there is to work from it.
    { on: ['turnsOut'], when: isBackAtPause, then: 'count', to: 'landing' },
    // A sticking point is passed or given up by the third try. This is the top of short reps.
    { on: ['turnsBack'], when: isThirdEffort, then: 'countEfforts', to: 'away' },
    ...OVERTIME,
  ],

  landing: [
    // The next rep ends this one.
    { on: ['setsOff'], then: 'begin', to: 'leaving' },
    // A stop short of home may be a pause on the way there, so that one waits.
    { on: ['stops'], when: isHome, then: 'settle', to: 'resting' },
    { on: ['timeUp'], then: 'settle', to: 'resting' },
  ],

  parked: [
    { on: ['setsOff'], then: 'begin', to: 'parked' },
    // It went on from there, so that was the starting position.
    { on: PEAKS, when: wentOn, to: 'away' },
    // It came back, so that was the far end of a rep that took too long.
    { on: ['comesHome', ...ARRIVES], when: isLongStroke, then: 'discard', to: 'resting' },
  ],
};
