import { useState } from 'react';
import { useRoute } from '@react-navigation/native';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { Conversation } from '@/infrastructure/api/generated';
import type { ActionTarget } from './conversation-changes';

/** On the conversation screen, the member has seen the messages that it opened at and those that are marked as read. */
export function useThreadTarget(conversation: Conversation): ActionTarget {
  const { params } = useRoute<ScreenProps<'Conversation'>['route']>();
  const isAtLatestMessage = params.tab !== 'notes' && params.messageSequence === undefined;
  const [initialSequence] = useState(isAtLatestMessage ? conversation.lastSequence : 0);
  return { ...conversation, lastSeenSequence: Math.max(initialSequence, conversation.lastReadSequence) };
}
