import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/lists/list-row';
import { formatMessagePreview } from '@/domains/attachments/attachment-format';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { FailedEntriesBanner } from '@/domains/messaging/components/failed-entries-banner';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { useConversation } from '../hooks/use-conversation.hook';
import { replyOutboxKind, type ReplyPayload } from '../replies.service';

function FailedReplyRow({ entry, onOpen }: { entry: OutboxEntry<ReplyPayload>; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const conversation = useConversation(entry.threadId).data;

  function openConversation(): void {
    onOpen();
    navigation.navigate('Conversation', { conversationId: entry.threadId });
  }

  return (
    <ListRow
      title={conversation?.contactName ?? t('inbox.failedReplies.unknownContact')}
      subtitle={formatMessagePreview(t, entry.payload.body, entry.files[0]?.kind)}
      leading={conversation && <ChannelAvatar {...conversation} size={40} />}
      onPress={openConversation}
    />
  );
}

export function FailedRepliesBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <FailedEntriesBanner
      kind={replyOutboxKind}
      getMessage={(count) => t('inbox.failedReplies.banner', { count })}
      sheetTitle={t('inbox.failedReplies.title')}
      renderRow={(entry, closeSheet) => <FailedReplyRow entry={entry} onOpen={closeSheet} />}
    />
  );
}
