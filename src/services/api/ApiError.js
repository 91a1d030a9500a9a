import { AppError } from '@domain/AppError';

const TRANSIENT_STATUS_CODES = [401, 408, 429];

/** A failed request. statusCode is null if no response arrived. */
export class ApiError extends AppError {
  constructor(code, message, statusCode = null) {
    super(code, message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
  }
}

/** Returns whether the server refused the request's content, so that repeating it unchanged cannot succeed. */
export function isRejection({ statusCode }) {
  return statusCode >= 400 && statusCode < 500 && !TRANSIENT_STATUS_CODES.includes(statusCode);
}
