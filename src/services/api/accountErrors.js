import { ApiError } from './ApiError';

const ACCOUNT_ERROR_CODES = [
  'already_member',
  'incorrect_password',
  'invalid_code',
  'last_owner',
  'mail_unavailable',
  'registration_disabled',
  'staff_unavailable',
  'too_many_attempts',
  'too_many_mails',
];

/** Returns apiClient.request, with the codes that only account endpoints answer qualified by their text namespace. */
export function createAccountRequest(apiClient) {
  return async (config) => {
    try {
      return await apiClient.request(config);
    } catch (error) {
      if (ACCOUNT_ERROR_CODES.includes(error.code)) {
        throw new ApiError(`account:errors.${error.code}`, error.message, error.statusCode);
      }
      throw error;
    }
  };
}
