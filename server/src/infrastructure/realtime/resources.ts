/** The kinds of record that clients cache and refetch when they change. */
export const RESOURCES = [
  // One per line; the app names them in its queries.
  'automation',
  'canned_response',
  'contact_notes',
  'channel',
  'contact',
  'contact_field',
  'contact_import',
  'conversation',
  'conversation_rating',
  'member',
  'sla_policy',
  'tag',
  'ticket',
  'ticket_category',
  'ticket_comments',
  'notification',
  'notification_prefs',
  'business_hours',
] as const;
