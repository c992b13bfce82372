import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/sheet';
import { FollowUpForm } from '@/domains/follow-ups/components/follow-up-form';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { getFirstName } from '@/domains/members/first-name';
import { TagPickerSheet } from '@/domains/tags/components/tag-picker-sheet';
import {
  assignConversations,
  clearFollowUp,
  closeConversations,
  getSharedTagIds,
  setFollowUps,
  setSharedTags,
} from './conversation-actions.service';
import { PendingFollowUpSheet } from './pending-follow-up-sheet';
import type { ActionSheetsProps } from './use-conversation-actions.hook';

export function ConversationActionSheets({ action, targets, onClose, onSubmitted }: ActionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const singleTarget = targets.length === 1 ? targets[0] : undefined;
  const assigneeIds = [...new Set(targets.map(({ assigneeId }) => assigneeId))];
  const followUpTitle = singleTarget
    ? t('followUps.title', { name: getFirstName(singleTarget.contactName) })
    : t('followUps.action');

  function submitAction(saveChanges: () => void): void {
    onClose();
    saveChanges();
    onSubmitted?.();
  }

  return (
    <>
      <Sheet isOpen={action === 'assign'} onClose={onClose} title={t('inbox.assignTitle')}>
        <MemberPicker
          minimumRole="agent"
          isAttendanceShown
          selectedMemberId={assigneeIds.length === 1 ? assigneeIds[0] : undefined}
          noneLabel={t('inbox.unassigned')}
          onSelect={(member) => submitAction(() => assignConversations(targets, member))}
        />
      </Sheet>
      <TagPickerSheet
        isOpen={action === 'tag'}
        onClose={onClose}
        selectedTagIds={getSharedTagIds(targets)}
        onSave={(tagIds) => submitAction(() => setSharedTags(targets, tagIds))}
      />
      <Sheet isOpen={action === 'follow_up' || action === 'snooze'} onClose={onClose} title={followUpTitle}>
        <FollowUpForm
          conversation={singleTarget}
          isInitiallySnoozed={action === 'snooze' || singleTarget?.status === 'snoozed'}
          onSubmit={(values) => submitAction(() => setFollowUps(targets, values))}
          onClear={() => submitAction(() => targets.forEach(clearFollowUp))}
        />
      </Sheet>
      <PendingFollowUpSheet
        isOpen={action === 'close'}
        onClose={onClose}
        conversations={targets}
        onSelect={(choice) => submitAction(() => closeConversations(targets, choice))}
      />
    </>
  );
}
