export interface ReplyAttempt {
  messageId: string;
  attemptNumber: number;
}

/** Each attempt has its own Message-ID: mail providers discard a second mail with an id that they have seen. */
export function formatReplyMessageId({ messageId, attemptNumber }: ReplyAttempt, ownAddress: string): string {
  return `<kontor.${messageId}.${attemptNumber}${ownAddress.slice(ownAddress.lastIndexOf('@'))}>`;
}

/** Returns undefined for a Message-ID that `formatReplyMessageId` did not produce. */
export function parseReplyMessageId(headerMessageId: string): ReplyAttempt | undefined {
  const [, messageId, attemptNumber] =
    /^<kontor\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(\d+)@/.exec(headerMessageId) ?? [];
  return messageId ? { messageId, attemptNumber: Number(attemptNumber) } : undefined;
}
