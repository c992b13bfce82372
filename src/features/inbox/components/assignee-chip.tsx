import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { Sheet } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { getFirstName } from '@/domains/members/first-name';
import type { Conversation, Member } from '@/infrastructure/api/generated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { assignConversation } from '../conversations.service';

export function AssigneeChip({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, assigneeId, assigneeName } = conversation;
  const { t } = useTranslation();
  const { openSheet, closeSheet, controlProps } = useSheet();

  function handleSelect(member: Member | null): void {
    playSelectionHaptic();
    closeSheet();
    assignConversation(id, member).catch(showErrorToast);
  }

  return (
    <>
      <Chip
        icon="person-outline"
        label={assigneeName ? getFirstName(assigneeName) : t('inbox.assign')}
        accessibilityLabel={assigneeName ? t('inbox.assignedTo', { name: assigneeName }) : undefined}
        hasCaret
        onPress={openSheet}
      />
      <Sheet {...controlProps} title={t('inbox.assignTitle')}>
        <MemberPicker
          minimumRole="agent"
          selectedMemberId={assigneeId}
          noneLabel={t('inbox.unassigned')}
          onSelect={handleSelect}
        />
      </Sheet>
    </>
  );
}
