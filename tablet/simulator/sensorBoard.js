import { clamp } from '@gym-station/core/numbers';
import { encodeFrame, RAW_LOAD } from '@gym-station/core/sensor';

export const ENCODER_STEP_MS = 10;
const LOAD_STEP_MS = 12.5;
const LOAD_NOISE_KG = 0.02;

/** The sensor's electronics from one power-on: its clock and its counter both start at zero. */
export function bootSensorBoard({ atCm }) {
  let clockMs = 0;

  /** Advances one encoder step, and gives its frame with the load cell's, if one is due. */
  return function readFrames({ cm, kg, hardware }) {
    clockMs += ENCODER_STEP_MS;
    const counts = Math.round(((cm - atCm) * hardware.direction) / hardware.cmPerCount);
    const encoder = encodeFrame({ clockMs, value: counts });

    const isLoadDue = kg !== null && clockMs % LOAD_STEP_MS < ENCODER_STEP_MS;
    if (!isLoadDue) return { encoder, load: null };
    const noisyKg = kg + LOAD_NOISE_KG * Math.sin(clockMs);
    const raw = Math.round(hardware.tareRaw + noisyKg / hardware.kgPerRaw);
    const load = encodeFrame({ clockMs, value: clamp(raw, RAW_LOAD.min, RAW_LOAD.max) });
    return { encoder, load };
  };
}
