import type { RequestErrorCode } from '../request-error';

export const en = {
  network_error: 'Couldn’t reach Kontor. Check your connection and try again.',
  unexpected_error: 'Something went wrong. Please try again.',
  invalid_input: 'Some of the details aren’t valid. Check them and try again.',
  unauthenticated: 'Please sign in again.',
  invalid_credentials: 'Email or password is incorrect',
  session_revoked: 'You’ve been signed out. Please sign in again.',
  company_not_selected: 'Choose a company first.',
  member_disabled: 'Your account has been disabled. Ask your admin for access.',
  forbidden: 'Your role doesn’t allow this.',
  not_found: 'This is no longer available.',
  id_conflict: 'This couldn’t be saved. Please create it again.',
  last_admin: 'A company needs at least one admin.',
  reply_conflict: 'A colleague replied first.',
  deletion_window_expired: 'A message can only be deleted within 24 hours.',
  rating_not_requested: 'This conversation can’t be rated now.',
  assignee_unavailable: 'That person can’t be assigned. Choose someone else.',
  channel_disconnected: 'This channel is disconnected. Ask your admin to connect it again.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
} as const satisfies Record<RequestErrorCode, string>;
