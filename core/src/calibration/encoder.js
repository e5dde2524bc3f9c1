import { CM_PER_COUNT, KNOWN_DISTANCE_CM } from '../limits.js';
import { CalibrationError, requireWithin } from './CalibrationError.js';
import { hasEnoughValues, isDrifting, isShaky, isUnchanged, readingOf } from './reading.js';

const PROBLEMS = {
  no_encoder: 'The encoder sends nothing. Check that the sensor is on.',
  unsteady: 'The machine kept moving. Hold it still, then read again.',
  no_movement:
    'No movement since the start. Hold the load up while it reads, and check that the encoder turns.',
  unsteady_start: 'The machine was moving when the start was marked. Mark the start again.',
  too_coarse: `The encoder counted too little: over ${CM_PER_COUNT.max} cm per count. Check the distance, and that its cord does not slip.`,
  too_fine: `The encoder counted too much: under ${CM_PER_COUNT.min} cm per count. Check that the distance is in centimetres.`,
};

const problem = (code) => new CalibrationError(code, PROBLEMS[code]);

function readPosition(samples) {
  if (!hasEnoughValues(samples)) throw problem('no_encoder');
  return readingOf(samples.map(({ counts }) => counts));
}

/** The reading of the encoder with the load at rest. */
export function measureStart(samples) {
  const start = readPosition(samples);
  if (isDrifting(start)) throw problem('unsteady');
  return start;
}

/**
 * The encoder's part of a calibration, from its start and `samples` with the load lifted a known
 * distance. `reversed` is that of the function which lifted it: conversion applies it again.
 */
export function measureTravel(start, samples, { distanceCm, reversed }) {
  requireWithin(distanceCm, KNOWN_DISTANCE_CM, 'The distance', 'cm');
  const lifted = readPosition(samples);
  const change = lifted.value - start.value;

  if (isUnchanged(start, lifted)) throw problem('no_movement');
  if (isShaky(lifted, change)) throw problem('unsteady');
  if (isShaky(start, change)) throw problem('unsteady_start');

  const cmPerCount = distanceCm / Math.abs(change);
  if (cmPerCount > CM_PER_COUNT.max) throw problem('too_coarse');
  if (cmPerCount < CM_PER_COUNT.min) throw problem('too_fine');
  return { cmPerCount, direction: Math.sign(change) * (reversed ? -1 : 1) };
}
