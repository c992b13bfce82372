import type { TFunction } from 'i18next';
import { formatAudioTime, formatMessagePreview } from '@/domains/attachments/attachment-format';
import { formatCallPreview } from '@/domains/calls/call-summary';
import type { ChatMessagePreview, ChatThreadIdentity } from '@/infrastructure/api/generated';
import type { ChatOutboxEntry } from './chat-outbox';

export function getThreadTitle({ name, peer }: ChatThreadIdentity): string {
  return name ?? peer?.name ?? '';
}

/** A message in one line, for the chat list and for quotes: "Voice note · 0:24". */
export function formatChatPreview(t: TFunction, preview: ChatMessagePreview, currentMemberId: string): string {
  const { type, text, durationSec, details } = preview;
  if (preview.isDeleted) return t('messaging.deleted');
  if (details.document) return t('documents.document');
  if (details.activity) return t(`chat.activityPreviews.${details.activity.type}`);
  if (details.call) return formatCallPreview(t, details.call, preview.authorId === currentMemberId);
  if (type === 'voice') return formatMessagePreview(t, text || formatAudioTime(durationSec ?? 0), 'audio');
  return formatMessagePreview(t, text, type === 'image' || type === 'file' ? type : null);
}

export function formatUnsentPreview(t: TFunction, { payload, files }: ChatOutboxEntry): string {
  return payload.documentId ? t('documents.document') : formatMessagePreview(t, payload.body, files[0]?.kind);
}
