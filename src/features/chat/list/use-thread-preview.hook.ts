import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { formatChatPreview, formatUnsentPreview } from '@/domains/chat/chat-format';
import { getChatDraftKey } from '@/domains/chat/chat-messages.service';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { getFirstName } from '@/domains/members/first-name';
import { useDraftOnFocus } from '@/domains/messaging/hooks/use-draft-on-focus.hook';
import { useParticipantNames } from '@/domains/messaging/hooks/use-participant-names.hook';
import { formatPresence } from '@/domains/messaging/presence-format';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessagePreview, ChatThread, ChatThreadIdentity } from '@/infrastructure/api/generated';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import type { ColorName } from '@/styles/theme';

interface ThreadPreview {
  text: string;
  /** An emphasized word before the text, such as "Draft:". */
  label?: { text: string; color: ColorName };
  isTyping?: boolean;
}

/** "You: ", or in a group the author's first name. An automation keeps its whole name. */
export function formatAuthorPrefix(
  t: TFunction,
  { kind }: ChatThreadIdentity,
  { authorId, authorName }: Pick<ChatMessagePreview, 'authorId' | 'authorName'>,
  currentMemberId: string,
): string {
  if (authorId === currentMemberId) return `${t('chat.you')}: `;
  if (kind === 'direct' || authorName === null) return '';
  return `${authorId ? getFirstName(authorName) : authorName}: `;
}

/** The second line of a thread's row. Only a failure or typing hides a message that the member has not read. */
export function useThreadPreview(thread: ChatThread): ThreadPreview {
  const { id, lastMessage, unreadCount } = thread;
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const typingText = formatPresence(t, 'typing', useParticipantNames('typing', id));
  const draft = collapseWhitespace(useDraftOnFocus(getChatDraftKey(id)));
  const entries = useOutboxEntries(chatMessageOutboxKind, id);
  const entry = entries.find(({ state }) => state === 'failed') ?? (unreadCount === 0 ? entries.at(-1) : undefined);

  if (entry) {
    return {
      label: {
        text: `${t(`messaging.status.${entry.state}`)}:`,
        color: entry.state === 'failed' ? 'danger' : 'textMuted',
      },
      text: formatUnsentPreview(t, entry),
    };
  }
  if (typingText) return { text: typingText, isTyping: true };
  if (draft !== '' && unreadCount === 0) return { label: { text: t('triage.draft'), color: 'danger' }, text: draft };
  if (!lastMessage) return { text: t('chat.emptyThread.title') };

  const prefix = lastMessage.type === 'call' ? '' : formatAuthorPrefix(t, thread, lastMessage, currentMemberId);
  return { text: prefix + formatChatPreview(t, lastMessage, currentMemberId) };
}
