/** Every error code with its HTTP status. The server sends the code, and the clients word it. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  wrong_credentials: 401,
  code_required: 401,
  not_signed_in: 401,
  session_ended: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  idempotency_conflict: 409,
  out_of_stock: 409,
  price_changed: 409,
  stock_changed: 409,
  insufficient_balance: 409,
  too_many_waiting_orders: 409,
  move_not_allowed: 409,
  already_decided: 409,
  not_connected: 409,
  shop_taken: 409,
  nothing_to_publish: 409,
  listings_still_on_sale: 409,
  too_large: 413,
  unsupported_file: 415,
  unreadable_file: 422,
  too_many_requests: 429,
  internal: 500,
  platform_failed: 502,
  card_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'unexpected',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'invalid_amount',
  'invalid_phone',
  'invalid_date',
  'future_date',
  'taken',
  'not_found',
  'wrong_password',
  'out_of_stock',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** By the field's path, such as `recipient.phone` or `lines.0.qty`. */
export type FieldProblems = Record<string, FieldProblem>;

/** Thrown on the server to refuse a request, and thrown again by the client that receives the refusal. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: FieldProblems | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldProblems) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }
}

export const notFound = (what: string): ApiError => new ApiError('not_found', `No such ${what}`);

export const invalidField = (field: string, problem: FieldProblem, why: string): ApiError =>
  new ApiError('invalid_input', `"${field}" ${why}`, { [field]: problem });
