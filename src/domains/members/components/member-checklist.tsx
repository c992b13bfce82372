import type { ReactElement } from 'react';
import { toggleId } from '@/components/lists/toggle-id';
import { MemberOptions } from './member-options';

interface MemberChecklistProps {
  selectedIds: string[];
  excludedIds?: string[];
  onChange: (memberIds: string[]) => void;
}

/** Picks any number of active members. */
export function MemberChecklist({ selectedIds, excludedIds = [], onChange }: MemberChecklistProps): ReactElement {
  return (
    <MemberOptions
      isEligible={({ id }) => !excludedIds.includes(id)}
      getRowProps={({ id }) => ({
        isChecked: selectedIds.includes(id),
        onPress: () => onChange(toggleId(selectedIds, id)),
      })}
    />
  );
}
