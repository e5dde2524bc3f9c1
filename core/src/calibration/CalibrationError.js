/** A reading that cannot be used. The message names the cause and says what to do about it. */
export class CalibrationError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CalibrationError';
    this.code = code;
  }
}

export function requireWithin(value, { min, max }, what, unit) {
  if (value >= min && value <= max) return;
  throw new CalibrationError('out_of_range', `${what} must be between ${min} and ${max} ${unit}.`);
}
