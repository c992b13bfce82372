/** The kinds of record that clients cache and refetch when they change. */
export const RESOURCES = [
  // One per line; the app names them in its queries.
  'conversation',
  'member',
] as const;
