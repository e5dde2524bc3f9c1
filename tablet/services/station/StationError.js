/** What the tablet itself found wrong with an installer's step. Screens word it by its `code`. */
export class StationError extends Error {
  constructor(code, details) {
    super(code);
    Object.assign(this, { name: 'StationError', code, details });
  }
}
