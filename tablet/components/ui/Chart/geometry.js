export const GRID_STEPS = 4;

const ROUND_STEPS = [0.05, 0.1, 0.2, 0.25, 0.5, 1, 2, 2.5, 5, 10, 15, 20, 25, 50, 100, 250, 500];

/** Round bounds that hold `low` to `high` in GRID_STEPS equal steps. */
export function axisFor(low, high) {
  const minAt = (step) => Math.floor(low / step) * step;
  const step = ROUND_STEPS.find((each) => minAt(each) + each * GRID_STEPS >= high) ?? high - low;
  return { min: minAt(step), max: minAt(step) + step * GRID_STEPS };
}

/** The drawing area inside a chart's box, leaving room for the axes' figures. */
export function plotArea({ width, height }, { above, below } = { above: 12, below: 28 }) {
  const area = { left: 40, right: width - 48, top: above, bottom: height - below };
  return {
    ...area,
    x: (share) => area.left + share * (area.right - area.left),
    y: (value, { min, max }) =>
      area.bottom - ((value - min) / (max - min)) * (area.bottom - area.top),
  };
}
