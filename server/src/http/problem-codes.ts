/** Every refusal that the API can give, with its HTTP status. The codes are stable. */
export const PROBLEM_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,

  invalid_email: 422,
  invalid_phone: 422,
  email_sign_in_unavailable: 422,
  phone_sign_in_unavailable: 422,
  code_incorrect: 422,
  code_expired: 422,
  code_attempts_exhausted: 429,
  code_resend_too_soon: 429,
  sign_in_locked: 429,
  sms_limit_reached: 429,
  code_delivery_failed: 502,
  already_registered: 409,
  already_in_organization: 409,
  cannot_remove_self: 409,
  invalid_invitation_code: 422,
  invalid_service_code: 422,

  gateway_not_pairable: 422,
  station_name_mismatch: 422,

  station_offline: 409,
  unit_offline: 409,
  unit_in_fault: 409,
  unit_in_local_control: 409,
  unit_not_running: 409,
  output_below_minimum: 422,
  storage_unavailable: 409,
  command_open: 409,
  command_id_in_use: 409,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
