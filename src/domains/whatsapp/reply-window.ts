import { isBefore } from 'date-fns/isBefore';
import type { Conversation } from '@/infrastructure/api/generated';

/** WhatsApp delivers only templates once 24 hours have passed since the customer's last message. */
export function isTemplateRequiredAt({ channel, replyWindowEndsAt }: Conversation, time: Date): boolean {
  return channel === 'whatsapp' && (replyWindowEndsAt === null || !isBefore(time, replyWindowEndsAt));
}
