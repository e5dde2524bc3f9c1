/** A reading that cannot be used. Its `code` names the cause. */
export class CalibrationError extends Error {
  constructor(code) {
    super(code);
    this.name = 'CalibrationError';
    this.code = code;
  }
}

export function requireWithin(value, { min, max }) {
  if (!(value >= min && value <= max)) throw new CalibrationError('out_of_range');
}
