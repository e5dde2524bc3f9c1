import {
  DEFAULT_SETUP,
  planFromLast,
  planFromSetup,
  setupFromPlan,
  withWarmUp,
} from '@gym-station/core/workout';
import { useState } from 'react';
import { useLocale } from './useLocale.js';

const isWarmUp = ({ kind }) => kind === 'warmup';

function withoutWarmUp(plan) {
  const sets = plan.sets.filter((set) => !isWarmUp(set));
  return sets.length > 0 ? { ...plan, sets } : plan;
}

/** Start finishes the typing, so a load that reads well counts while it is still in its field. */
function planFromSteppers({ setup, typedLoad }) {
  if (typedLoad && !typedLoad.problem) return planFromSetup({ ...setup, loadKg: typedLoad.loadKg });
  return { ...planFromSetup(setup), ...(!setup.isLoadEntered && { enteredKg: null }) };
}

/**
 * The choices made on Setup, and the `plan` that they come to. Its sets have one `source`: the
 * member's `written` plan, their `last` session, or the `steppers`.
 */
export function useSetup({ plan: writtenPlan, lastSession }) {
  const { format } = useLocale();
  const [choices, setChoices] = useState({
    source: writtenPlan ? 'written' : 'steppers',
    setup: DEFAULT_SETUP,
    typedLoad: null,
    hasWarmUp: false,
    tempo: null,
  });
  const choose = (change) => setChoices((earlier) => ({ ...earlier, ...change }));
  const show = (source, change) => choose({ source, typedLoad: null, ...change });

  function ownPlan() {
    const own = choices.source === 'last' ? planFromLast(lastSession) : planFromSteppers(choices);
    const warmed = choices.hasWarmUp ? withWarmUp(own, format.weightUnit) : withoutWarmUp(own);
    return { ...warmed, tempo: choices.tempo };
  }

  const plan = choices.source === 'written' ? writtenPlan : ownPlan();

  return {
    source: choices.source,
    setup: choices.setup,
    plan,
    warmUp: plan.sets.find(isWarmUp),
    isValid: !choices.typedLoad?.problem,
    choose,
    changeSetup: (change) =>
      setChoices((earlier) => ({ ...earlier, setup: { ...earlier.setup, ...change } })),
    showWritten: () => show('written'),
    showLast: () => show('last', { hasWarmUp: planFromLast(lastSession).sets.some(isWarmUp) }),
    showSteppers: () =>
      show('steppers', { setup: setupFromPlan(plan), hasWarmUp: plan.sets.some(isWarmUp) }),
  };
}
