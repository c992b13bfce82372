import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { Banner } from '@/components/states/banner';
import { useFollowUpStatus } from '@/domains/follow-ups/use-follow-up-status.hook';
import { getFirstName } from '@/domains/members/first-name';
import { useTags } from '@/domains/tags/use-tags.hook';
import { LinkedTicketChip } from '@/domains/tickets/components/linked-ticket-chip';
import type { Conversation } from '@/infrastructure/api/generated';
import { ConversationActionSheets } from '../triage/conversation-action-sheets';
import { clearFollowUp } from '../triage/conversation-actions.service';
import { useConversationActions } from '../triage/use-conversation-actions.hook';
import { useThreadTarget } from '../triage/use-thread-target.hook';
import { StatusChip } from './status-chip';

export function ConversationChips({ conversation }: { conversation: Conversation }): ReactElement {
  const { assigneeName } = conversation;
  const { t } = useTranslation();
  const { startAction, sheetsProps } = useConversationActions();
  const target = useThreadTarget(conversation);
  const followUp = useFollowUpStatus(conversation);
  const tags = useTags(conversation.tagIds);
  const tagNames = tags.map(({ name }) => name).join(', ');

  return (
    <>
      <ChipRow>
        <StatusChip target={target} onStartAction={startAction} />
        <Chip
          icon="person-outline"
          label={assigneeName ? getFirstName(assigneeName) : t('inbox.assign')}
          accessibilityLabel={assigneeName ? t('inbox.assignedTo', { name: assigneeName }) : undefined}
          hasCaret
          onPress={() => startAction('assign', [target])}
        />
        {conversation.linkedTicket && <LinkedTicketChip ticket={conversation.linkedTicket} />}
        <Chip
          icon={followUp ? 'alarm' : 'alarm-outline'}
          iconColor={followUp ? 'primary' : undefined}
          label={followUp?.label ?? t('followUps.action')}
          accessibilityLabel={followUp?.accessibilityLabel}
          onPress={() => startAction('follow_up', [target])}
        />
        <Chip
          icon={tagNames ? 'pricetag' : 'pricetag-outline'}
          iconColor={tags[0]?.tone}
          label={tagNames || t('triage.actions.tag')}
          accessibilityLabel={tagNames ? t('triage.currentTags', { names: tagNames }) : undefined}
          onPress={() => startAction('tag', [target])}
        />
      </ChipRow>
      {followUp?.isDue && (
        <Banner
          icon="alarm-outline"
          tone="primary"
          message={t('followUps.dueBanner')}
          action={{ label: t('followUps.markDone'), onPress: () => clearFollowUp(target) }}
        />
      )}
      <ConversationActionSheets {...sheetsProps} />
    </>
  );
}
