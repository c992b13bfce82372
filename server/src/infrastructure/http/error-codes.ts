/** Every error code of the API, with its HTTP status. Clients choose their text from the code. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  snooze_time_not_in_future: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  session_revoked: 401,
  company_not_selected: 403,
  member_disabled: 403,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  last_admin: 409,
  reply_conflict: 409,
  deletion_window_expired: 409,
  rating_not_requested: 409,
  assignee_unavailable: 409,
  channel_disconnected: 409,
  unseen_customer_message: 409,
  follow_up_pending: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
