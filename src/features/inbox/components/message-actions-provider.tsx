import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { MessageMenu } from '@/domains/messaging/components/message-menu';
import { saveQuotedSequence } from '@/domains/messaging/quote-draft';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { MessageActionsContext } from '../message-actions-context';
import { deleteCustomerMessage } from '../messages.service';

interface MessageActionsProviderProps extends PropsWithChildren {
  conversation: Conversation;
  onJumpToMessage: (sequence: number) => void;
}

/** Owns the one menu that all bubbles share. The context value is stable, so opening the menu renders no bubble. */
export function MessageActionsProvider({
  conversation,
  onJumpToMessage,
  children,
}: MessageActionsProviderProps): ReactElement {
  const { id: conversationId, contactName, channel } = conversation;
  const navigation = useAppNavigation();
  const memberId = useProfile().member.id;
  const [menu, setMenu] = useState<{ message: CustomerMessage; isOpen: boolean }>();
  const actions = useMemo(
    () => ({
      channel,
      contactName,
      openMenu: (message: CustomerMessage) => setMenu({ message, isOpen: true }),
      jumpToMessage: onJumpToMessage,
    }),
    [channel, contactName, onJumpToMessage],
  );
  // Email and WhatsApp messages cannot be recalled.
  const canDelete = channel === 'webchat' && menu?.message.authorId === memberId;

  return (
    <MessageActionsContext value={actions}>
      {children}
      {menu && (
        <MessageMenu
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          body={menu.message.body}
          sentAt={menu.message.sentAt}
          onQuote={() => saveQuotedSequence(getReplyDraftKey(conversationId), menu.message.sequence)}
          onRaiseTicket={() =>
            navigation.navigate('NewTicket', { conversationId, messageSequence: menu.message.sequence })
          }
          onDelete={canDelete ? () => deleteCustomerMessage(menu.message) : undefined}
        />
      )}
    </MessageActionsContext>
  );
}
