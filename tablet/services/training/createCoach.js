import { nearestPinKg } from '@gym-station/core/workout';
import { createStore } from '../store.js';

const COUNTS = new Set(['rep_counted', 'run_counted']);

function wordsForSet({ number, kind, targetReps, targetLoadKg }, { t, format }) {
  const name = t(`coach.set.${kind}`, { number });
  if (targetLoadKg === null) return [name];
  return [name, t('coach.target', { count: targetReps, load: format.spokenLoad(targetLoadKg) })];
}

function wordsAfterSet({ state }, { t }) {
  if (state === 'resting') return t('coach.rest');
  return state === 'finished' ? t('coach.wellDone') : null;
}

function wordsForCue({ code, measuredKg, targetKg }, { t, format }) {
  if (code !== 'wrong_load') return t(`coach.cue.${code}`);
  const { weightUnit, spokenLoad } = format;
  const pinKg = nearestPinKg(measuredKg, weightUnit);
  return t('coach.cue.wrong_load', { measured: spokenLoad(pinKg), target: spokenLoad(targetKg) });
}

/** The sentences for an event. A cue or a question is said once, however long it stays up. */
function sentencesFor(event, snapshot, lastSpoken, locale) {
  const { t } = locale;
  const { state, sets, cue, question, ownerName } = snapshot;
  if (event === 'set_started') return wordsForSet(sets.at(-1), locale);
  if (event === 'set_finished') return [wordsAfterSet(snapshot, locale)];
  if (event === 'notice_given') return [wordsForCue(cue, locale)];
  if (event === 'sensor_lost') return [state === 'active' && t('coach.reconnecting')];
  const isNewCue = cue !== null && cue.code !== lastSpoken?.cue?.code;
  // A pin that is only just wrong is not certain until the rep has landed.
  const isLatePin = event === 'rep_settled' && isNewCue && cue.code === 'wrong_load';
  if (!COUNTS.has(event) && !isLatePin) return [];

  const count = String(sets.at(-1).reps.length);
  const ending = state !== lastSpoken?.state && wordsAfterSet(snapshot, locale);
  if (question?.code === 'still_you' && question.id !== lastSpoken?.question?.id) {
    return [count, t('coach.stillYou', { name: ownerName.split(' ')[0] })];
  }
  return [count, isNewCue && wordsForCue(cue, locale), ending];
}

/** Speaks and buzzes on the same events that move the counter, in the visit's language and unit. */
export function createCoach({ visit, locale, alerts }) {
  const { getState, setState, subscribe } = createStore({ isMuted: false });
  let lastSpoken = null;

  let lastVisitor = null;
  visit.subscribe(({ visitor }) => {
    if (visitor === lastVisitor) return;
    lastVisitor = visitor;
    lastSpoken = null;
    setState({ isMuted: false });
  });

  function announce(snapshot, event) {
    const sentences = sentencesFor(event, snapshot, lastSpoken, locale.getState()).filter(Boolean);
    if (sentences.length === 0) return;
    if (event === 'rep_counted' && snapshot.state === lastSpoken?.state) alerts.tap();
    else alerts.buzz();
    lastSpoken = snapshot;
    if (!getState().isMuted) alerts.say(sentences.join('. '), locale.getState().format.languageTag);
  }

  return { getState, subscribe, announce, setMuted: (isMuted) => setState({ isMuted }) };
}
