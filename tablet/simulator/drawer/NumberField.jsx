import { parseDecimal } from '@gym-station/core/numbers';
import { useState } from 'react';

/** Takes effect as it is typed. Text that is not a number within the limits changes nothing. */
export function NumberField({ label, unit, value, limits: { min, max }, onChange }) {
  const [typed, setTyped] = useState(null);
  const isAllowed = (text) => parseDecimal(text) >= min && parseDecimal(text) <= max;
  const isWrong = typed !== null && !isAllowed(typed);

  function type({ target }) {
    setTyped(target.value);
    if (isAllowed(target.value)) onChange(parseDecimal(target.value));
  }

  return (
    <label className="number-field">
      <span>{label}</span>
      <input
        inputMode="decimal"
        value={typed ?? value}
        aria-invalid={isWrong}
        onChange={type}
        onFocus={({ target }) => target.select()}
        onBlur={() => setTyped(null)}
      />
      <small>{unit}</small>
      {isWrong && <em role="alert">{`Enter ${min} to ${max}`}</em>}
    </label>
  );
}
