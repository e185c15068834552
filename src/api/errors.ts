import type { Schemas } from '@/api/types';

/** The server's codes, and two for requests that received no response. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The request field that caused the error. */
  readonly field: string | null;

  constructor(code: ApiErrorCode, message: string, field: string | null = null) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_error' || code === 'timeout';
}

/** Returns the user's text for a failed request whose code has no more specific text. */
export function describeError(error: unknown): string {
  return isConnectionError(error) ? 'Offline, try again' : 'Something went wrong. Try again.';
}
