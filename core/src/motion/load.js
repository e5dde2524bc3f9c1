// What a rep weighed. A stroke or span is `{ start, end }`, each of them `{ index, tMs }`.

import { clamp, median } from '../numbers.js';
import { GRAVITY_MPS2 } from './thresholds.js';
import { findIndex } from './trace.js';

// The ends of a quick stroke are only known this well, and its force is greatest there.
const MARGIN_MS = 30;
// Lifters seldom brake harder, so the stops probably helped, and the load cell does not feel those.
const CARRIED_BRAKING_G = 1;
// Enough reps for a median to outvote two that were misread.
const FRICTION_REPS = 5;
// A machine that drags more than this is broken, or was misread.
const MOST_FRICTION_SHARE = 0.2;

/**
 * Returns a function that weighs a rep, or gives 0 if neither stroke was read whole.
 *
 * A load cell reads m × (g + a), and from rest to rest the acceleration adds up to nothing. So the
 * mean reading over a stroke is the weight, whatever the mass, but for the friction that adds to it
 * on the way up and takes from it on the way down. Two strokes give both. Where one has to do, the
 * friction is that of the reps before.
 */
export function createScale(trace) {
  let frictionShares = [];

  function weighByBoth(up, down) {
    const frictionKg = (up.kg - down.kg) / (up.drag - down.drag);
    const kg = up.kg - frictionKg * up.drag;
    if (kg > 0) frictionShares = [...frictionShares, frictionKg / kg].slice(-FRICTION_REPS);
    return kg;
  }

  const weighByOne = ({ kg, drag }) =>
    kg / (1 + drag * clamp(median(frictionShares), 0, MOST_FRICTION_SHARE));

  return function weigh({ lift, lowering }) {
    // At its top a stack hangs from the load cell, but a press may be sitting on its stops.
    const isHanging = lift.start.tMs < lowering.start.tMs;
    const top = isHanging ? halfway(lift.end, lowering.start) : null;
    const up = read(trace, lift, { start: lift.start, end: top ?? lift.end });
    const down = read(trace, lowering, { start: top ?? lowering.start, end: lowering.end });

    const isCarriedDown = lowering.end.brakingG <= CARRIED_BRAKING_G;
    if (down.isWhole && isCarriedDown) return up.isWhole ? weighByBoth(up, down) : weighByOne(down);
    return Number.isNaN(up.kg) ? 0 : weighByOne(up);
  };
}

/** The mean reading over a span about a stroke. `drag` is the share of friction in it, signed. */
function read(trace, { start, end }, span) {
  const kg = meanKg(trace, span);
  return {
    kg,
    drag: (Math.sign(end.cm - start.cm) * (end.tMs - start.tMs)) / (span.end.tMs - span.start.tMs),
    isWhole: !Number.isNaN(kg) && !start.isPredicted && !end.isPredicted,
  };
}

/** Where two spans meet, with no moment in both or in neither. */
const halfway = (from, to) => ({ index: to.index, tMs: (from.tMs + to.tMs) / 2, isExact: true });

export function highestForceN({ kgAt }, start, end) {
  let highestKg = 0;
  for (let index = start.index; index <= end.index; index += 1) {
    if (kgAt(index) > highestKg) highestKg = kgAt(index);
  }
  return highestKg * GRAVITY_MPS2;
}

// The load was surely still at its furthest sample, so a span reaches a little towards that.
const fromMsOf = ({ msAt }, { index, tMs, isExact }) =>
  isExact ? tMs : clamp(msAt(index), tMs - MARGIN_MS, tMs);
const toMsOf = ({ msAt }, { index, tMs, isExact }) =>
  isExact ? tMs : clamp(msAt(index), tMs, tMs + MARGIN_MS);

/** NaN if any reading is missing. */
function meanKg(trace, { start, end }) {
  const { msAt, kgAt } = trace;
  const [fromMs, toMs] = [fromMsOf(trace, start), toMsOf(trace, end)];
  let index = findIndex(start.index, trace.kept(0), (each) => msAt(each) <= fromMs);
  let doneMs = fromMs;
  let kgMs = 0;
  for (; doneMs < toMs && index < trace.last; index += 1) {
    const stepMs = Math.min(msAt(index + 1), toMs) - doneMs;
    if (stepMs <= 0) continue;
    kgMs += ((kgAt(index) + kgAt(index + 1)) / 2) * stepMs;
    doneMs += stepMs;
  }
  return kgMs / (doneMs - fromMs);
}
