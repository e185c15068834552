import { type ApiErrorCode, describeError, getErrorCode } from '@/api/errors';

export const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  invalid_code: 'That code isn’t right. Try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many tries. Ask for a new code.',
  rate_limited: 'Too many codes sent. Try again later.',
};

export function describeSignInError(error: Error): string {
  const code = getErrorCode(error);
  return (code && ERROR_MESSAGES[code]) ?? describeError(error);
}
