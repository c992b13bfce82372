import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { formatMessagePreview } from '@/domains/attachments/attachment-format';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { discardEntry } from '@/domains/messaging/discard-entry';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { useConversation } from '../hooks/use-conversation.hook';
import { replyOutboxKind, type ReplyPayload } from '../replies.service';

function FailedReplyRow({ entry, onOpen }: { entry: OutboxEntry<ReplyPayload>; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(entry.threadId).data;

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          title={conversation?.contactName ?? t('inbox.failedReplies.unknownContact')}
          subtitle={formatMessagePreview(t, entry.payload.body, entry.files[0]?.kind)}
          leading={conversation && <ChannelAvatar {...conversation} size={40} />}
          onPress={onOpen}
        />
      </Column>
      <IconButton
        variant="muted"
        icon="trash-outline"
        label={t('common.discard')}
        onPress={() => void discardEntry(entry.id)}
      />
    </Row>
  );
}

/** Keeps every failed reply reachable, also when its conversation is closed, snoozed or filtered out of the list. */
export function FailedRepliesBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const failedEntries = useOutboxEntries(replyOutboxKind).filter(({ state }) => state === 'failed');
  if (controlProps.isOpen && failedEntries.length === 0) closeSheet();

  function openConversation(conversationId: string): void {
    closeSheet();
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <>
      {failedEntries.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={t('inbox.failedReplies.banner', { count: failedEntries.length })}
          action={{ label: t('inbox.failedReplies.show'), onPress: openSheet }}
        />
      )}
      <Sheet {...controlProps} title={t('inbox.failedReplies.title')}>
        <Card hasDividers>
          {failedEntries.map((entry) => (
            <FailedReplyRow key={entry.id} entry={entry} onOpen={() => openConversation(entry.threadId)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
