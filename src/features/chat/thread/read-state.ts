import type { ChatMessage, ChatThreadMember } from '@/infrastructure/api/generated';

/** Divides the message's recipients: the active members, besides its author, who were in the thread when it was sent. */
export function getReadState(
  { authorId, sequence }: ChatMessage,
  members: ChatThreadMember[],
): { readBy: ChatThreadMember[]; unreadBy: ChatThreadMember[] } {
  const recipients = members.filter(({ id, joinedSequence }) => id !== authorId && joinedSequence < sequence);
  return {
    readBy: recipients.filter(({ lastReadSequence }) => lastReadSequence >= sequence),
    unreadBy: recipients.filter(({ isActive, lastReadSequence }) => isActive && lastReadSequence < sequence),
  };
}
