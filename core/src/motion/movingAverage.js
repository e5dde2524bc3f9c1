const SAMPLES = 5;

/** The average describes the middle of its window, this many samples ago. */
export const AVERAGE_LAG = (SAMPLES - 1) / 2;

/** Returns a function that takes each value in turn and gives the mean of the last five. */
export function createMovingAverage() {
  const recent = new Float64Array(SAMPLES);
  let count = 0;

  return function average(value) {
    if (count === 0) recent.fill(value);
    recent[count % SAMPLES] = value;
    count += 1;
    return (recent[0] + recent[1] + recent[2] + recent[3] + recent[4]) / SAMPLES;
  };
}
