import { createContext, use } from 'react';

interface ChatActions {
  openMenu: (messageId: string) => void;
  jumpToMessage: (sequence: number) => void;
}

export const ChatActionsContext = createContext<ChatActions | null>(null);

export function useChatActions(): ChatActions {
  const actions = use(ChatActionsContext);
  if (!actions) throw new Error('useChatActions requires a ChatActionsProvider.');
  return actions;
}
