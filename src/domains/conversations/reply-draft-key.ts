export function getReplyDraftKey(conversationId: string): string {
  return `reply:${conversationId}`;
}
