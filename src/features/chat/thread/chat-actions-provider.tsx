import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { deleteOwnMessage, getChatDraftKey } from '@/domains/chat/chat-messages.service';
import { MessageMenu } from '@/domains/messaging/components/message-menu';
import { saveQuotedSequence } from '@/domains/messaging/quote-draft';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessage, ChatThreadDetail } from '@/infrastructure/api/generated';
import { ChatActionsContext } from './chat-actions-context';
import { MessageReceipts } from './message-receipts';
import { ReactionPicker } from './reactions';

interface ChatActionsProviderProps extends PropsWithChildren {
  thread: ChatThreadDetail;
  messages: ChatMessage[];
  onJumpToMessage: (sequence: number) => void;
}

/** Owns the sheets that all bubbles share. They show the selected message as it is now, not as it was when pressed. */
export function ChatActionsProvider({
  thread,
  messages,
  onJumpToMessage,
  children,
}: ChatActionsProviderProps): ReactElement {
  const { t } = useTranslation();
  const memberId = useProfile().member.id;
  const [menu, setMenu] = useState<{ messageId?: string; isOpen: boolean }>({ isOpen: false });
  const receiptsSheet = useSheet();
  const message = messages.find(({ id }) => id === menu.messageId);
  const actions = useMemo(
    () => ({ openMenu: (messageId: string) => setMenu({ messageId, isOpen: true }), jumpToMessage: onJumpToMessage }),
    [onJumpToMessage],
  );

  function closeMenu(): void {
    setMenu({ ...menu, isOpen: false });
  }

  return (
    <ChatActionsContext value={actions}>
      {children}
      {message && (
        <>
          <MessageMenu
            isOpen={menu.isOpen}
            onClose={closeMenu}
            body={message.body}
            sentAt={message.createdAt}
            header={<ReactionPicker message={message} onSelect={closeMenu} />}
            onQuote={() => saveQuotedSequence(getChatDraftKey(thread.id), message.sequence)}
            onShowInfo={thread.kind === 'group' ? receiptsSheet.openSheet : undefined}
            onDelete={message.authorId === memberId ? () => deleteOwnMessage(message) : undefined}
          />
          <Sheet {...receiptsSheet.controlProps} title={t('messaging.menu.info')}>
            <MessageReceipts message={message} members={thread.members} />
          </Sheet>
        </>
      )}
    </ChatActionsContext>
  );
}
