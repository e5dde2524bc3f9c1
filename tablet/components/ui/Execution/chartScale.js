import { fromKg } from '@gym-station/core/units';
import { TEMPO_PATH_MS } from '@gym-station/core/workout';
import { TRACE_MS } from '../../../services/training/trace.js';
import { axisFor, plotArea } from '../Chart/geometry.js';

// A still machine is drawn at this scale, so that its noise stays a flat line.
const LEAST_SPAN = { cm: 38, kg: 8 };
// Noise just under a grid line must not add a whole step to the axis.
const SLACK_CM = 1;
// Keeps a steady load clear of the chart's top edge.
const LOAD_HEADROOM = 1.25;
// A mark's name stands above it.
const MARGINS = { above: 26, below: 14 };

/** Round bounds that hold the curves, the tempo path and the marks. */
export function boundsOf({ samples, tempoPath, usualCm, rangeMark, weightUnit }) {
  let lowCm = Math.min(0, usualCm, rangeMark?.lowCm ?? 0);
  let highCm = Math.max(0, usualCm, rangeMark?.highCm ?? 0);
  let highKg = LEAST_SPAN.kg;
  for (const { cm, kg } of samples.concat(tempoPath?.points ?? [])) {
    if (cm < lowCm) lowCm = cm;
    if (cm > highCm) highCm = cm;
    if (kg > highKg) highKg = kg;
  }
  const cmAxis = axisFor(lowCm + SLACK_CM, Math.max(highCm - SLACK_CM, lowCm + LEAST_SPAN.cm));
  const loadAxis = axisFor(0, fromKg(highKg, weightUnit) * LOAD_HEADROOM);
  return { minCm: cmAxis.min, maxCm: cmAxis.max, maxLoad: loadAxis.max };
}

/** Where times, positions and loads fall on the live chart. A second is a whole number of dp. */
export function createScale({ size, hasTempo, minCm, maxCm, maxLoad, weightUnit }) {
  const area = plotArea(size, MARGINS);
  const cmAxis = { min: minCm, max: maxCm };
  const loadAxis = { min: 0, max: maxLoad };
  const aheadMs = hasTempo ? TEMPO_PATH_MS : 0;
  const secondDp = Math.floor(((area.right - area.left) * 1000) / (TRACE_MS + aheadMs));
  const widthOf = (ms) => (ms * secondDp) / 1000;
  return {
    area,
    cmAxis,
    loadAxis,
    height: size.height,
    nowX: Math.round(area.right - widthOf(aheadMs)),
    widthOf,
    yOfCm: (cm) => area.y(cm, cmAxis),
    yOfKg: (kg) => area.y(fromKg(kg, weightUnit), loadAxis),
  };
}
