import { createContext, use } from 'react';
import type { ChannelType, CustomerMessage } from '@/infrastructure/api/generated';

interface MessageActions {
  channel: ChannelType;
  contactName: string;
  openMenu: (message: CustomerMessage) => void;
  jumpToMessage: (sequence: number) => void;
}

export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = use(MessageActionsContext);
  if (!actions) throw new Error('useMessageActions requires a MessageActionsProvider.');
  return actions;
}
