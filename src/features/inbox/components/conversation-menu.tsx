import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Conversation } from '@/infrastructure/api/generated';
import { ConversationActionSheets } from '../triage/conversation-action-sheets';
import { markAsUnread, reopenConversations } from '../triage/conversation-actions.service';
import { useConversationActions } from '../triage/use-conversation-actions.hook';
import { useTargetSheet } from '../triage/use-target-sheet.hook';
import { useThreadTarget } from '../triage/use-thread-target.hook';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { target, openSheet, controlProps } = useTargetSheet(useThreadTarget(conversation));
  const { startAction, sheetsProps } = useConversationActions();

  function leaveAsUnread(): void {
    // An open thread would mark itself as read again.
    navigation.goBack();
    markAsUnread(conversation).catch(showErrorToast);
  }

  const actions: SheetAction[] = [
    {
      icon: 'checkmark-done-outline',
      label: t('triage.menu.close'),
      isHidden: target.status === 'closed',
      onPress: () => startAction('close', [target]),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('triage.actions.reopen'),
      isHidden: target.status === 'open',
      onPress: () => reopenConversations([target]),
    },
    { icon: 'moon-outline', label: t('triage.actions.snooze'), onPress: () => startAction('snooze', [target]) },
    {
      icon: 'search-outline',
      label: t('search.threadAction'),
      onPress: () => navigation.navigate('ThreadSearch', { conversationId: conversation.id }),
    },
    { icon: 'pricetag-outline', label: t('triage.menu.tags'), onPress: () => startAction('tag', [target]) },
    {
      icon: 'help-buoy-outline',
      label: t('tickets.raise'),
      onPress: () => navigation.navigate('NewTicket', { conversationId: conversation.id }),
    },
    { icon: 'mail-unread-outline', label: t('triage.menu.markUnread'), onPress: leaveAsUnread },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openSheet} />
      <ActionSheet {...controlProps} actions={actions} />
      <ConversationActionSheets {...sheetsProps} />
    </>
  );
}
