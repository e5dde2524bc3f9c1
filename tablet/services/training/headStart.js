// Enough for a slow tablet to draw the count, and too brief for anyone to see the rest follow.
const HEAD_START_MS = 50;

/**
 * Lets a new count reach the screen alone, by holding other work back for a moment, in order.
 * It has no timer, since Android stops those in the background: call `catchUp` often.
 */
export function createHeadStart(nowMs) {
  const held = [];
  let endsAtMs = -Infinity;

  const isOn = () => nowMs() < endsAtMs;

  function catchUp() {
    while (held.length > 0 && !isOn()) held.shift()();
  }

  return {
    isOn,
    catchUp,
    begin: () => (endsAtMs = nowMs() + HEAD_START_MS),
    cancel() {
      endsAtMs = -Infinity;
      catchUp();
    },
    after(task) {
      held.push(task);
      catchUp();
    },
  };
}
