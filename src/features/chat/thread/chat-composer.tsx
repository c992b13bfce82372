import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { getChatDraftKey } from '@/domains/chat/chat-messages.service';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { MentionButton } from '@/domains/mentions/components/mention-button';
import { MentionSuggestions } from '@/domains/mentions/components/mention-suggestions';
import { Composer } from '@/domains/messaging/components/composer';
import { ComposerQuote } from '@/domains/messaging/components/composer-quote';
import type { ComposerInput } from '@/domains/messaging/hooks/use-composer-input.hook';
import { saveQuotedSequence, useQuotedSequence } from '@/domains/messaging/quote-draft';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ChatThreadDetail, Member } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { useUnsentChatQuote } from './use-chat-quote.hook';

export function ChatComposer({ thread, onQueued }: { thread: ChatThreadDetail; onQueued: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draftKey = getChatDraftKey(thread.id);
  const quotedSequence = useQuotedSequence(draftKey);
  const quote = useUnsentChatQuote(thread.id, quotedSequence);
  const isGroup = thread.kind === 'group';

  async function queueMessage(body: string, files: LocalFile[]): Promise<void> {
    await enqueueOutboxEntry(chatMessageOutboxKind, thread.id, { body, quotedSequence }, files);
    saveQuotedSequence(draftKey, undefined);
    onQueued();
  }

  function isThreadMember(member: Member): boolean {
    return thread.members.some(({ id }) => id === member.id);
  }

  function renderInputAction(input: ComposerInput): ReactElement {
    if (isGroup && input.text !== '') return <MentionButton input={input} />;
    return (
      <IconButton
        variant="muted"
        icon="camera-outline"
        label={t('attachments.camera.takePhoto')}
        onPress={() => navigation.navigate('Camera', { draftKey })}
      />
    );
  }

  return (
    <>
      {quotedSequence !== undefined && (
        <ComposerQuote quote={quote} onRemove={() => saveQuotedSequence(draftKey, undefined)} />
      )}
      <Composer
        draftKey={draftKey}
        placeholder={t('chat.placeholder')}
        canAttach
        canRecord
        onSend={queueMessage}
        renderHeader={(input) => isGroup && <MentionSuggestions input={input} canBeMentioned={isThreadMember} />}
        renderInputActions={renderInputAction}
      />
    </>
  );
}
