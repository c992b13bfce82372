import type { ConversationFilter } from '@/infrastructure/api/generated';
import type { ConversationListFilter } from '../conversations.service';

/** What the filter sheet adds to All, Mine, Unassigned or Follow-up due. No `status` means open. */
export type ListOptions = Omit<ConversationListFilter, 'filter'>;

const LIST_OPTION_NAMES = ['status', 'channel', 'tagId', 'assigneeId', 'readState', 'sort'] as const;

export type ListOptionName = (typeof LIST_OPTION_NAMES)[number];

export interface ListOptionsProps {
  options: ListOptions;
  onChange: (options: ListOptions) => void;
}

export function listActiveOptionNames(options: ListOptions): ListOptionName[] {
  return LIST_OPTION_NAMES.filter((name) => options[name] !== undefined);
}

/** Returns the option that `filter` already determines, so that the two cannot be combined. */
export function findConflictingOptionName(filter: ConversationFilter): ListOptionName | undefined {
  if (filter === 'all') return undefined;
  return filter === 'follow_up_due' ? 'status' : 'assigneeId';
}
