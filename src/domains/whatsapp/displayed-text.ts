import type { TFunction } from 'i18next';
import type { ChannelType, Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { type FormattedText, parseFormattingMarks } from './formatting-marks';

/** Returns the text for a message's bubble. A message of another channel keeps its body as it is. */
export function getDisplayedText({ body, details }: CustomerMessage): FormattedText {
  const content = details.whatsapp?.content;
  switch (content?.type) {
    case undefined:
      return { text: body, ranges: [] };
    case 'unparsed':
      return { text: content.source, ranges: [] };
    // These bodies repeat, for search and previews, what `WhatsappContentView` shows.
    case 'location':
    case 'contacts':
    case 'form':
      return { text: '', ranges: [] };
    default:
      return parseFormattingMarks(body);
  }
}

/** For previews. Only WhatsApp has formatting marks. */
export function removeFormattingMarks(text: string, channel: ChannelType): string {
  return channel === 'whatsapp' ? parseFormattingMarks(text).text : text;
}

/** Returns the text for a conversation's row. Some WhatsApp messages have neither text nor a file. */
export function getPreviewText(t: TFunction, conversation: Conversation): string {
  const { channel, lastMessagePreview, lastMessageAttachmentKind } = conversation;
  if (channel === 'whatsapp' && lastMessagePreview === '' && !lastMessageAttachmentKind) return t('whatsapp.message');
  return removeFormattingMarks(lastMessagePreview, channel);
}
