// A reading is one signal averaged over a moment, in the sensor's own units. The scale is what is
// being measured, so steadiness is judged against the signal's noise, or against the change
// between two readings, and never in kilograms or centimetres.

import { mean, median } from '../numbers.js';

export const READING_MS = 1_500;

// The slowest load cells give ten values a second, so each block holds a fresh one.
const BLOCKS = 15;
// A still sensor may flicker between neighbouring values.
const FLICKER = 2;
const NOISE_MARGIN = 4;
const MAX_WOBBLE_SHARE = 0.02;

function meansOfParts(values, parts) {
  const edge = (part) => Math.round((part * values.length) / parts);
  return Array.from({ length: parts }, (_, part) => mean(values.slice(edge(part), edge(part + 1))));
}

const usualStepOf = (values) =>
  median(values.slice(1).map((value, index) => Math.abs(value - values[index])));

export const hasEnoughValues = (values) => values.length >= BLOCKS / 3;

/** `wobble` is how far the signal wandered during the reading, and `noise` its jitter. */
export function readingOf(values) {
  const blocks = meansOfParts(values, Math.min(BLOCKS, values.length));
  const thirds = meansOfParts(values, 3);
  return {
    value: mean(values),
    wobble: Math.max(...thirds) - Math.min(...thirds),
    noise: Math.max(usualStepOf(values), usualStepOf(blocks)),
  };
}

const jitterOf = ({ noise }) => NOISE_MARGIN * noise + FLICKER;

export const isDrifting = (reading) => reading.wobble > jitterOf(reading);

/** Whether `second` lies where jitter alone could have put it. */
export const isUnchanged = (first, second) =>
  Math.abs(second.value - first.value) <= jitterOf(first);

/** Whether `reading` wandered too much to measure a change of this size by. */
export const isShaky = (reading, change) => reading.wobble > MAX_WOBBLE_SHARE * Math.abs(change);
