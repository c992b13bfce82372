import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import type { Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { MessageActionsContext } from '../message-actions-context';
import { CustomerMessageMenu } from './customer-message-menu';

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
  const { contactName, channel } = conversation;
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

  return (
    <MessageActionsContext value={actions}>
      {children}
      {menu && (
        <CustomerMessageMenu
          {...menu}
          conversation={conversation}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </MessageActionsContext>
  );
}
