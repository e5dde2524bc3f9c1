// What a rep weighed. A span is `{ start, end }`, each the end of a stroke.

import { clamp } from '../numbers.js';
import { findIndex } from './trace.js';
import { GRAVITY_MPS2 } from './work.js';

// The ends of a quick stroke are only known this well, and its force is greatest there.
const MARGIN_MS = 30;
// No lifter brakes this hard, at over 1 g, so a stack that does has hit its stops.
const IMPACT = { lastMs: 50, cmPerMs: 0.025 };

/**
 * A load cell reads m × (g + a), and from rest to rest the acceleration adds up to nothing. So the
 * mean reading over such a span is the weight, whatever the mass. Gives 0 if none was read whole.
 */
export function weigh(trace, { lift, lowering, isHeld }) {
  const liftsFirst = lift.start.tMs < lowering.start.tMs;
  const [out, back] = liftsFirst ? [lift, lowering] : [lowering, lift];
  const whole = { start: out.start, end: back.end };
  // A held stack hangs from the load cell, but a held press may be sitting on its stops.
  const carried = liftsFirst && isHeld ? { start: lift.start, end: lowering.start } : lift;
  const spans = liftsFirst || !isHeld ? [whole, carried, lowering] : [carried, lowering];

  // The load cell never feels the braking of a load that hits its stops.
  const fromRestToRest = endsInImpact(trace, lowering) ? [] : spans.filter(isSeenWhole);
  for (const span of [...fromRestToRest, carried]) {
    const kg = meanKg(trace, span);
    if (!Number.isNaN(kg)) return kg;
  }
  return 0;
}

export function highestForceN({ kgAt }, start, end) {
  let highestKg = 0;
  for (let index = start.index; index <= end.index; index += 1) {
    if (kgAt(index) > highestKg) highestKg = kgAt(index);
  }
  return highestKg * GRAVITY_MPS2;
}

const isSeenWhole = ({ start, end }) => !start.isPredicted && !end.isPredicted;

// The load was surely still at its furthest sample, so a span reaches a little towards that.
const fromMsOf = ({ msAt }, { index, tMs }) => clamp(msAt(index), tMs - MARGIN_MS, tMs);
const toMsOf = ({ msAt }, { index, tMs }) => clamp(msAt(index), tMs, tMs + MARGIN_MS);

function endsInImpact(trace, { start, end }) {
  const { cmAt, msAt } = trace;
  const endMs = toMsOf(trace, end);
  const before = findIndex(end.index, start.index, (index) => msAt(index) <= endMs - IMPACT.lastMs);
  return (cmAt(before) - end.cm) / (endMs - msAt(before)) > IMPACT.cmPerMs;
}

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
