import { ValidationError } from 'yup';

import { AppError } from '@domain/AppError';

/** Translates a Yup message, which is a translation key or `{ key, parameters }`. */
export function translateValidationMessage(t, message) {
  return typeof message === 'string' ? t(message) : t(message.key, message.parameters);
}

export function translateErrorCode(t, code, parameters) {
  return t([code, 'errors:unexpected'], { ns: 'errors', ...parameters });
}

/** Returns what the user reads about error. It is never the error's own message. */
export function translateError(t, error) {
  if (error instanceof ValidationError) {
    return translateValidationMessage(t, error.errors[0]);
  }
  if (error instanceof AppError) {
    return translateErrorCode(t, error.code, error.parameters);
  }
  return t('errors:unexpected');
}
