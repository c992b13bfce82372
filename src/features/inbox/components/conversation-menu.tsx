import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import type { RowAction } from '@/components/lists/row-action';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Conversation } from '@/infrastructure/api/generated';
import { ConversationActionSheets } from '../triage/conversation-action-sheets';
import { markAsUnread } from '../triage/conversation-actions.service';
import { useConversationActions } from '../triage/use-conversation-actions.hook';
import { useThreadTarget } from '../triage/use-thread-target.hook';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet, controlProps } = useSheet();
  const { startAction, sheetsProps } = useConversationActions();
  const target = useThreadTarget(conversation);

  function leaveAsUnread(): void {
    // An open thread would mark itself as read again.
    navigation.goBack();
    markAsUnread(conversation).catch(showErrorToast);
  }

  const actions: RowAction[] = [
    {
      icon: 'search-outline',
      label: t('search.threadPlaceholder'),
      onPress: () => navigation.navigate('ThreadSearch', { conversationId: conversation.id }),
    },
    { icon: 'moon-outline', label: t('triage.actions.snooze'), onPress: () => startAction('snooze', [target]) },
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
      <OptionSheet
        {...controlProps}
        options={actions.map(({ icon, label }) => ({ icon, label, value: label }))}
        onSelect={(selectedLabel) => actions.find(({ label }) => label === selectedLabel)?.onPress()}
      />
      <ConversationActionSheets {...sheetsProps} />
    </>
  );
}
