import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import type { Attachment } from '../files/files.schemas.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { BYTES_PER_MEGABYTE, MAX_CAPTION_LENGTH, MAX_TEXT_LENGTH, MEDIA_RULES } from './whatsapp-limits.schemas.ts';

export function getMediaRule({ mime }: Attachment): (typeof MEDIA_RULES)[number] {
  const rule = MEDIA_RULES.find(({ mimePattern }) => mimePattern.test(mime));
  if (!rule) throw new ApiError('whatsapp_file_unsupported', `WhatsApp does not accept files of type ${mime}.`);
  return rule;
}

/** Outside the reply window, WhatsApp delivers only templates. */
export function canSendAt({ replyWindowEndsAt }: ConversationRow, message: CustomerMessage, time: Date): boolean {
  const isWindowOpen = replyWindowEndsAt !== null && time < replyWindowEndsAt;
  return isWindowOpen || message.details.whatsapp?.content?.type === 'template';
}

function assertTextFits(body: string, maxLength: number): void {
  if (body.length > maxLength) {
    throw new ApiError(
      'whatsapp_text_too_long',
      `body: expected at most ${maxLength} characters, received ${body.length}.`,
    );
  }
}

export function assertWithinLimits({ body, attachments, details }: CustomerMessage): void {
  const maxFileCount = details.whatsapp?.content?.type === 'template' ? 0 : 1;
  if (attachments.length > maxFileCount) {
    throw new ApiError('invalid_input', `storageKeys: expected at most ${maxFileCount} in this WhatsApp message.`);
  }

  const [attachment] = attachments;
  if (!attachment) return assertTextFits(body, MAX_TEXT_LENGTH);

  const { type, maxMegabytes } = getMediaRule(attachment);
  if (attachment.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError('whatsapp_file_too_large', `WhatsApp accepts ${type} files of at most ${maxMegabytes} MB.`);
  }
  assertTextFits(body, type === 'audio' ? 0 : MAX_CAPTION_LENGTH);
}
