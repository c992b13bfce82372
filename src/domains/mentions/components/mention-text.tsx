import type { ReactElement } from 'react';
import { MessageText } from '@/domains/messaging/components/message-text';
import type { Mention } from '@/infrastructure/api/generated';

export function MentionText({ text, mentions }: { text: string; mentions: Mention[] }): ReactElement {
  return <MessageText text={text} ranges={mentions.map(({ start, end }) => ({ start, end, format: 'mention' }))} />;
}
