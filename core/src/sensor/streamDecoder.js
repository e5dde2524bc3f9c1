import { SENSOR_SILENCE_MS } from '../limits.js';
import { decodeFrame, RAW_LOAD, stepBetween } from './frames.js';

// The slowest load cells give ten readings a second, so this forgives a few lost frames.
const LOAD_FRESH_MS = 500;

// A clock that steps back further than a frame can be late belongs to a restarted sensor.
const isRepeatedOrLate = (stepMs) => stepMs <= 0 && stepMs > -SENSOR_SILENCE_MS;

/**
 * Merges one sensor's two notifications into samples, one for each new encoder frame:
 * `{ tMs, counts, raw, overloaded, afterGap }`. Neither `tMs` nor `counts` wraps or starts again.
 */
export function createStreamDecoder(onSample) {
  let lastFrame = null;
  let heldLoad = null;
  let linkWasLost = false;
  let tMs = 0;
  let counts = 0;

  function pushEncoderFrame(bytes) {
    const frame = decodeFrame(bytes);
    if (frame === null) return;

    let afterGap = false;
    if (lastFrame === null) {
      tMs = frame.clockMs;
      counts = frame.value;
    } else {
      const stepMs = stepBetween(lastFrame.clockMs, frame.clockMs);
      if (!linkWasLost && isRepeatedOrLate(stepMs)) return;
      const restarted = stepMs <= 0;
      afterGap = linkWasLost || restarted || stepMs >= SENSOR_SILENCE_MS;
      // A restarted sensor has forgotten the time and its position, so both go on from the last.
      tMs += restarted ? SENSOR_SILENCE_MS : stepMs;
      counts += restarted ? 0 : stepBetween(lastFrame.value, frame.value);
    }
    lastFrame = frame;
    linkWasLost = false;

    const raw = loadAt(frame.clockMs);
    const overloaded = raw !== null && (raw <= RAW_LOAD.min || raw >= RAW_LOAD.max);
    onSample({ tMs, counts, raw, overloaded, afterGap });
  }

  function pushLoadFrame(bytes) {
    const frame = decodeFrame(bytes);
    if (frame === null) return;
    if (heldLoad !== null && isRepeatedOrLate(stepBetween(heldLoad.clockMs, frame.clockMs))) return;
    heldLoad = frame;
  }

  function loadAt(clockMs) {
    if (heldLoad === null) return null;
    // Frames come in bursts, so the held load may be a little ahead of the encoder.
    const ageMs = stepBetween(heldLoad.clockMs, clockMs);
    return ageMs <= LOAD_FRESH_MS && ageMs >= -LOAD_FRESH_MS ? heldLoad.value : null;
  }

  function markLinkLost() {
    linkWasLost = true;
    heldLoad = null;
  }

  return { pushEncoderFrame, pushLoadFrame, markLinkLost };
}
