import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createAccessibilityActionProps, type RowAction } from '@/components/lists/row-action';
import { SwipeRow } from '@/components/lists/swipe-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Conversation } from '@/infrastructure/api/generated';
import { isConversationUnread, reopenConversations, toggleUnread } from '../triage/conversation-actions.service';
import { createListTarget } from '../triage/conversation-changes';
import type { ActionStarter } from '../triage/use-conversation-actions.hook';
import { ConversationRow } from './conversation-row';

interface ConversationListItemProps {
  conversation: Conversation;
  isSelecting: boolean;
  isSelected: boolean;
  onToggleSelection: (conversation: Conversation) => void;
  onStartAction: ActionStarter;
}

/** A conversation's row with its press, long-press and swipe actions. */
export const ConversationListItem = memo(function ConversationListItem({
  conversation,
  isSelecting,
  isSelected,
  onToggleSelection,
  onStartAction,
}: ConversationListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target = createListTarget(conversation);
  const isUnread = isConversationUnread(conversation);

  const toggleSelection = (): void => onToggleSelection(conversation);
  const openConversation = (): void => navigation.navigate('Conversation', { conversationId: conversation.id });
  const readAction: RowAction = {
    label: t(isUnread ? 'triage.actions.markRead' : 'triage.actions.markUnread'),
    icon: isUnread ? 'mail-open' : 'mail-unread',
    onPress: () => toggleUnread(conversation),
  };
  const snoozeAction: RowAction = {
    label: t('triage.actions.snooze'),
    icon: 'moon',
    tone: 'warning',
    onPress: () => onStartAction('snooze', [target]),
  };
  const closeAction: RowAction = {
    label: t('triage.actions.close'),
    icon: 'checkmark-done',
    tone: 'success',
    onPress: () => onStartAction('close', [target]),
  };
  const reopenAction: RowAction = {
    label: t('triage.actions.reopen'),
    icon: 'arrow-undo',
    onPress: () => reopenConversations([target]),
  };
  const trailingActions = {
    open: [snoozeAction, closeAction],
    snoozed: [reopenAction, closeAction],
    closed: [reopenAction],
  }[conversation.status];

  return (
    <SwipeRow
      itemId={conversation.id}
      leadingAction={readAction}
      trailingActions={trailingActions}
      isDisabled={isSelecting}
    >
      <ConversationRow
        {...createAccessibilityActionProps([
          ...trailingActions,
          readAction,
          { label: t('selection.select'), onPress: toggleSelection },
        ])}
        conversation={conversation}
        isSelected={isSelecting ? isSelected : undefined}
        onPress={isSelecting ? toggleSelection : openConversation}
        onLongPress={toggleSelection}
      />
    </SwipeRow>
  );
});
