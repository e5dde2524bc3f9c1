import { TRACE_MS } from '../../../services/training/trace.js';
import { axisFor } from '../Chart/geometry.js';

// A still machine is drawn at this scale, so that its noise stays a flat line.
const LEAST_SPAN = { cm: 38, kg: 8 };
// Noise just under a grid line must not add a whole step to the axis.
const SLACK_CM = 1;
// Keeps a steady load clear of the chart's top edge.
const LOAD_HEADROOM = 1.25;

const tenths = (dp) => Math.round(dp * 10) / 10;

function axesFor(samples, rangeMark) {
  let lowCm = rangeMark?.lowCm ?? samples[0]?.cm ?? 0;
  let highCm = rangeMark?.highCm ?? lowCm;
  let highKg = LEAST_SPAN.kg;
  for (const { cm, kg } of samples) {
    lowCm = Math.min(lowCm, cm);
    highCm = Math.max(highCm, cm);
    highKg = Math.max(highKg, kg);
  }
  return {
    cmAxis: axisFor(lowCm + SLACK_CM, Math.max(highCm - SLACK_CM, lowCm + LEAST_SPAN.cm)),
    kgAxis: axisFor(0, highKg * LOAD_HEADROOM),
  };
}

/** The live chart's axes and SVG paths, with the newest sample at the right edge. */
export function drawTrace(samples, rangeMark, area) {
  const { cmAxis, kgAxis } = axesFor(samples, rangeMark);
  const newestMs = samples.at(-1)?.tMs;
  let movement = '';
  let load = '';
  let head = null;
  let hadLoad = false;
  for (const { tMs, cm, kg } of samples) {
    const x = tenths(area.x(1 - (newestMs - tMs) / TRACE_MS));
    head = { x, y: tenths(area.y(cm, cmAxis)) };
    movement += `${movement ? 'L' : 'M'}${x} ${head.y}`;
    if (kg !== null) load += `${hadLoad ? 'L' : 'M'}${x} ${tenths(area.y(kg, kgAxis))}`;
    hadLoad = kg !== null;
  }
  return { cmAxis, kgAxis, movement, load, head };
}
