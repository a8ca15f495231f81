/** Every refusal's code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  provider_not_configured: 400,
  not_signed_in: 401,
  social_token_refused: 401,
  not_allowed: 403,
  not_connected: 403,
  out_of_range: 403,
  poor_accuracy: 403,
  suspended: 403,
  not_found: 404,
  invite_invalid: 404,
  wrong_state: 409,
  too_large: 413,
  unsupported_file: 415,
  app_outdated: 426,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  /** Fit to show to the user. */
  message: string;
  /** What is wrong with each input field, by the field's name. */
  fields?: Record<string, string>;
}
