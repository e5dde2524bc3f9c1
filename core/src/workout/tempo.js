// People count seconds to about a quarter. A hold shorter than half a second looks like a turn.
const LEEWAY = { share: 0.25, strokeMs: 350, holdMs: 500 };

function timing(tookMs, askedS, leastLeewayMs, [shortCode, longCode]) {
  const askedMs = askedS * 1000;
  const leewayMs = Math.max(leastLeewayMs, LEEWAY.share * askedMs);
  return {
    leeways: Math.abs(tookMs - askedMs) / leewayMs,
    code: tookMs < askedMs ? shortCode : longCode,
  };
}

/** `on_tempo`, or the code of the phase that was furthest off. */
export function judgeTempo({ concentricMs, eccentricMs, holdMs }, { liftS, holdS, lowerS }) {
  const [worst] = [
    timing(concentricMs, liftS, LEEWAY.strokeMs, ['lift_fast', 'lift_slow']),
    timing(holdMs, holdS, LEEWAY.holdMs, ['hold_short', 'hold_long']),
    timing(eccentricMs - holdMs, lowerS, LEEWAY.strokeMs, ['lower_fast', 'lower_slow']),
  ].sort((a, b) => b.leeways - a.leeways);
  return worst.leeways > 1 ? worst.code : 'on_tempo';
}
