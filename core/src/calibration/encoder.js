import { CM_PER_COUNT, KNOWN_DISTANCE_CM } from '../limits.js';
import { CalibrationError, requireWithin } from './CalibrationError.js';
import { hasEnoughValues, isDrifting, isShaky, isUnchanged, readingOf } from './reading.js';

function readPosition(samples) {
  if (!hasEnoughValues(samples)) throw new CalibrationError('no_encoder');
  return readingOf(samples.map(({ counts }) => counts));
}

/** The reading of the encoder with the load at rest. */
export function measureStart(samples) {
  const start = readPosition(samples);
  if (isDrifting(start)) throw new CalibrationError('unsteady_position');
  return start;
}

/**
 * The encoder's part of a calibration, from its start and `samples` with the load lifted a known
 * distance. `reversed` is that of the function which lifted it: conversion applies it again.
 */
export function measureTravel(start, samples, { distanceCm, reversed }) {
  requireWithin(distanceCm, KNOWN_DISTANCE_CM);
  const lifted = readPosition(samples);
  const change = lifted.value - start.value;

  if (isUnchanged(start, lifted)) throw new CalibrationError('no_movement');
  if (isShaky(lifted, change)) throw new CalibrationError('unsteady_position');
  if (isShaky(start, change)) throw new CalibrationError('unsteady_start');

  const cmPerCount = distanceCm / Math.abs(change);
  if (cmPerCount > CM_PER_COUNT.max) throw new CalibrationError('too_coarse');
  if (cmPerCount < CM_PER_COUNT.min) throw new CalibrationError('too_fine');
  return { cmPerCount, direction: Math.sign(change) * (reversed ? -1 : 1) };
}
