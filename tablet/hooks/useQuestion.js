import { useState } from 'react';

/**
 * For a dialog in the middle of an action. `ask(about)` resolves with what `question.answer` is
 * given, and until then `question` also holds `about`.
 */
export function useQuestion() {
  const [question, setQuestion] = useState(null);
  const ask = (about) =>
    new Promise((answer) => setQuestion({ about, answer })).finally(() => setQuestion(null));
  return [question, ask];
}
