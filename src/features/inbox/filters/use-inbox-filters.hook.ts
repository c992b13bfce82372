import { useState } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { TabParams } from '@/domains/routes/route-params';
import type { ConversationFilter } from '@/infrastructure/api/generated';
import { findConflictingOptionName, type ListOptions } from './list-options';

export interface InboxFilters {
  filter: ConversationFilter;
  options: ListOptions;
  selectFilter: (filter: ConversationFilter) => void;
  changeOptions: (options: ListOptions) => void;
}

/** Of a filter and an option that conflict, the later choice wins. */
export function useInboxFilters({ route, navigation }: BottomTabScreenProps<TabParams, 'Inbox'>): InboxFilters {
  const [storedOptions, setStoredOptions] = useState<ListOptions>({});
  const filter = route.params?.filter ?? 'all';
  const conflictingName = findConflictingOptionName(filter);

  function changeOptions(options: ListOptions): void {
    setStoredOptions(options);
    if (conflictingName && options[conflictingName]) navigation.setParams({ filter: 'all' });
  }

  return {
    filter,
    options: conflictingName ? { ...storedOptions, [conflictingName]: undefined } : storedOptions,
    selectFilter: (selectedFilter) => navigation.setParams({ filter: selectedFilter }),
    changeOptions,
  };
}
