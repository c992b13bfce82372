import type { ComponentProps, ReactElement } from 'react';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { playSelectionHaptic } from '@/infrastructure/haptics';

interface AssigneeSheetProps extends SheetControlProps, Omit<ComponentProps<typeof MemberPicker>, 'minimumRole'> {
  title: string;
}

/** Any active member can be a ticket's assignee. */
export function AssigneeSheet({ isOpen, onClose, title, onSelect, ...pickerProps }: AssigneeSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MemberPicker
        {...pickerProps}
        minimumRole="member"
        isAttendanceShown
        onSelect={(member) => {
          playSelectionHaptic();
          onClose();
          onSelect(member);
        }}
      />
    </Sheet>
  );
}
