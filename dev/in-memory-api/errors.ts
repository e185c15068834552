import type { Schemas } from './types';

const STATUS_BY_CODE: Record<Schemas['ErrorCode'], number> = {
  invalid_receipt: 400,
  unauthenticated: 401,
  invalid_code: 401,
  code_expired: 401,
  quota_exceeded: 402,
  trial_ended: 402,
  not_found: 404,
  method_not_allowed: 405,
  receipt_in_use: 409,
  purchase_pending: 409,
  photo_too_large: 413,
  request_too_large: 413,
  invalid_request: 422,
  invalid_photo: 422,
  reminder_too_late: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  service_unavailable: 503,
};

export class RouteError extends Error {
  constructor(readonly code: Schemas['ErrorCode']) {
    super(`The in-memory API refused the request with code ${code}.`);
  }

  toResponse(): Response {
    const body: Schemas['ErrorResponse'] = { code: this.code, message: this.message, field: null };
    return Response.json(body, { status: STATUS_BY_CODE[this.code] });
  }
}
