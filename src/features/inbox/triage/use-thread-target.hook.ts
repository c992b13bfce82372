import { useState } from 'react';
import type { Conversation } from '@/infrastructure/api/generated';
import type { ActionTarget } from './conversation-changes';

/** On the conversation screen, the member has seen the messages that it opened with and those read since. */
export function useThreadTarget(conversation: Conversation): ActionTarget {
  const [initialSequence] = useState(conversation.lastSequence);
  return { ...conversation, lastSeenSequence: Math.max(initialSequence, conversation.lastReadSequence) };
}
