import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { formatUnsentPreview, getThreadTitle } from '@/domains/chat/chat-format';
import { chatMessageOutboxKind, type ChatOutboxEntry } from '@/domains/chat/chat-outbox';
import { ThreadAvatar } from '@/domains/chat/components/thread-avatar';
import { copyText } from '@/domains/messaging/clipboard.service';
import { FailedEntriesBanner } from '@/domains/messaging/components/failed-entries-banner';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useChatThread } from '../use-chat-thread.hook';

/** Opens the thread. A member who has lost access to it can copy the text instead. */
function FailedMessageRow({ entry, onOpen }: { entry: ChatOutboxEntry; onOpen: () => void }): ReactElement {
  const { threadId, payload } = entry;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const thread = useChatThread(threadId).data;

  function openThread(): void {
    onOpen();
    navigation.navigate('ChatThread', { threadId });
  }

  function copyBody(): void {
    copyText(payload.body).catch(showErrorToast);
  }

  const subtitle = formatUnsentPreview(t, entry);
  if (thread) {
    const avatar = <ThreadAvatar thread={thread} size={40} />;
    return <ListRow title={getThreadTitle(thread)} subtitle={subtitle} leading={avatar} onPress={openThread} />;
  }
  const copyProps = payload.body !== '' && ({ icon: 'copy-outline', onPress: copyBody } as const);
  return <ListRow title={t('chat.failedMessages.unavailableThread')} subtitle={subtitle} {...copyProps} />;
}

export function FailedMessagesBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <FailedEntriesBanner
      kind={chatMessageOutboxKind}
      getMessage={(count) => t('chat.failedMessages.banner', { count })}
      sheetTitle={t('chat.failedMessages.title')}
      renderRow={(entry, closeSheet) => <FailedMessageRow entry={entry} onOpen={closeSheet} />}
    />
  );
}
