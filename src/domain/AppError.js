/**
 * An expected failure. `message` is for developers. Users see the translation of `code`, with `parameters`
 * interpolated. A code is a key of the `errors` namespace, or names its own: `record:errors.openTimer`.
 */
export class AppError extends Error {
  constructor(code, message, parameters = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}
