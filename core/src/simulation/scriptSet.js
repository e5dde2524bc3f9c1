const CLEAN_REP = { reach: 1, returnTo: 0, liftMs: 1000, lowerMs: 1000, pauseMs: 300 };

// Each style says how a rep differs from a clean one. `progress` runs from 0 on the first rep to 1
// on the last; `reach` and `returnTo` are shares of the full range.
const STYLES = {
  clean: () => ({}),
  tiring: (progress) => ({ reach: 1 - 0.35 * progress ** 2, liftMs: 900 + 1300 * progress ** 2 }),
  too_fast: () => ({ liftMs: 380, lowerMs: 550, pauseMs: 150 }),
  constant_tension: () => ({ returnTo: 0.2, lowerMs: 1400, pauseMs: 0 }),
};

export const LIFT_STYLES = Object.keys(STYLES);

/** One set as a path that leaves 0 cm and comes back to it. A top start dips below 0. */
export function scriptSet({ style = 'clean', reps, rangeCm, startsAt = 'bottom' }) {
  const fromTop = startsAt === 'top';
  const fullReachCm = fromTop ? -rangeCm : rangeCm;
  const waypoints = [{ atMs: 0, cm: 0 }];
  const moveTo = (cm, ms) => waypoints.push({ atMs: waypoints.at(-1).atMs + ms, cm });

  for (let index = 0; index < reps; index += 1) {
    const rep = { ...CLEAN_REP, ...STYLES[style](index / Math.max(1, reps - 1)) };
    const restCm = index === reps - 1 ? 0 : rep.returnTo * fullReachCm;
    moveTo(rep.reach * fullReachCm, fromTop ? rep.lowerMs : rep.liftMs);
    moveTo(restCm, fromTop ? rep.liftMs : rep.lowerMs);
    moveTo(restCm, rep.pauseMs);
  }

  function cmAt(elapsedMs) {
    const next = waypoints.findIndex(({ atMs }) => atMs > elapsedMs);
    if (next < 1) return 0;
    const [from, to] = [waypoints[next - 1], waypoints[next]];
    const share = (elapsedMs - from.atMs) / (to.atMs - from.atMs);
    return from.cm + ((to.cm - from.cm) * (1 - Math.cos(Math.PI * share))) / 2;
  }

  return { durationMs: waypoints.at(-1).atMs, cmAt };
}
