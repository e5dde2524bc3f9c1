import { loadCellKg } from './loadCell.js';

const CLEAN_REP = {
  reach: 1,
  returnTo: 0,
  pinShare: 1,
  liftMs: 1000,
  holdMs: 0,
  lowerMs: 1000,
  pauseMs: 300,
};
// To reach the pin, and as long again to take the handle back.
const REACH_FOR_PIN_MS = 850;
const ACCELERATION_STEP_MS = 2;

// Each style says how a rep differs from a clean one. `progress` runs from 0 on the first rep to 1
// on the last. `reach` and `returnTo` are shares of the full range, `pinShare` of the first weight.
const STYLES = {
  clean: () => ({}),
  tiring: (progress) => ({ reach: 1 - 0.35 * progress ** 2, liftMs: 900 + 1300 * progress ** 2 }),
  too_fast: () => ({ liftMs: 450, lowerMs: 550, pauseMs: 150 }),
  constant_tension: () => ({ returnTo: 0.2, lowerMs: 1400, pauseMs: 0 }),
  drop_set: (progress) => ({ pinShare: progress > 0.5 ? 0.75 : 1 }),
  squeeze: () => ({ holdMs: 1500, lowerMs: 2000 }),
  let_go: () => ({ holdMs: 1000, lowerMs: 400, pauseMs: 700 }),
};

export const LIFT_STYLES = Object.keys(STYLES);

/**
 * One set as a path that leaves 0 cm and comes back to it. A top start dips below 0. A `tempo` of
 * `{ liftS, holdS, lowerS }` takes the place of a clean rep's pace.
 */
export function scriptSet(set) {
  const waypoints = planWaypoints(set);
  const pinShareAt = (elapsedMs) =>
    (waypoints.find(({ atMs }) => atMs > elapsedMs) ?? waypoints.at(-1)).pinShare;

  function cmAt(elapsedMs) {
    const next = waypoints.findIndex(({ atMs }) => atMs > elapsedMs);
    if (next < 1) return 0;
    const [from, to] = [waypoints[next - 1], waypoints[next]];
    const share = (elapsedMs - from.atMs) / (to.atMs - from.atMs);
    return from.cm + ((to.cm - from.cm) * (1 - Math.cos(Math.PI * share))) / 2;
  }

  /** What the load cell reads in a set that begins with `weightKg` on the pin. */
  function kgAt(elapsedMs, weightKg) {
    const path = [-1, 0, 1].map((steps) => cmAt(elapsedMs + steps * ACCELERATION_STEP_MS));
    return loadCellKg(weightKg * pinShareAt(elapsedMs), path, ACCELERATION_STEP_MS);
  }

  return { durationMs: waypoints.at(-1).atMs, cmAt, pinShareAt, kgAt };
}

function planWaypoints({ style = 'clean', reps, rangeCm, startsAt = 'bottom', tempo }) {
  const fromTop = startsAt === 'top';
  const fullReachCm = fromTop ? -rangeCm : rangeCm;
  const pace = tempo && {
    liftMs: tempo.liftS * 1000,
    holdMs: tempo.holdS * 1000,
    lowerMs: tempo.lowerS * 1000,
  };
  const waypoints = [{ atMs: 0, cm: 0, pinShare: 1 }];
  const after = (ms, change) => {
    const last = waypoints.at(-1);
    waypoints.push({ ...last, ...change, atMs: last.atMs + ms });
  };

  for (let index = 0; index < reps; index += 1) {
    const rep = { ...CLEAN_REP, ...pace, ...STYLES[style](index / Math.max(1, reps - 1)) };
    const restCm = index === reps - 1 ? 0 : rep.returnTo * fullReachCm;
    if (rep.pinShare !== waypoints.at(-1).pinShare) {
      after(REACH_FOR_PIN_MS);
      after(REACH_FOR_PIN_MS, { pinShare: rep.pinShare });
    }
    after(fromTop ? rep.lowerMs : rep.liftMs, { cm: rep.reach * fullReachCm });
    after(rep.holdMs);
    after(fromTop ? rep.liftMs : rep.lowerMs, { cm: restCm });
    after(rep.pauseMs);
  }
  return waypoints;
}
