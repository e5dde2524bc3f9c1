import { createStore } from '../store.js';

const MUTED_KEY = 'voice.muted';

const AFTER_SET = { resting: 'Rest', finished: 'Well done' };

function wordsFor({ state, sets }, event) {
  const { index, reps } = sets.at(-1);
  if (event === 'rep_counted') return [reps.length, AFTER_SET[state]].filter(Boolean).join('. ');
  if (event === 'set_finished') return AFTER_SET[state];
  if (event === 'set_started') return `Set ${index}`;
  return event === 'sensor_lost' && state === 'active' ? 'Reconnecting' : null;
}

/** Speaks and buzzes on the same events that move the counter. */
export function createCoach({ records, alerts }) {
  const store = createStore({ isMuted: false });

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async load() {
      store.setState({ isMuted: (await records.read(MUTED_KEY)) ?? false });
    },

    async setMuted(isMuted) {
      store.setState({ isMuted });
      await records.write(MUTED_KEY, isMuted);
    },

    announce(snapshot, event) {
      const words = snapshot.state === 'configured' ? null : wordsFor(snapshot, event);
      if (!words) return;
      if (event === 'rep_counted' && snapshot.state === 'active') alerts.tap();
      else alerts.buzz();
      if (!store.getState().isMuted) alerts.say(words);
    },
  };
}
