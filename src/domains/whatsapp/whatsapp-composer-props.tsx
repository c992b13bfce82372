import type { ComponentProps } from 'react';
import type { Composer } from '@/domains/messaging/components/composer';
import type { Conversation } from '@/infrastructure/api/generated';
import { ReplyWindowHint } from './components/reply-window-hint';
import { getWhatsappFilesError, WHATSAPP_MAX_TEXT_LENGTH } from './whatsapp-limits';

type LimitProps = Pick<ComponentProps<typeof Composer>, 'maxLength' | 'getFilesError' | 'footer'>;

/** Returns WhatsApp's limits and window line for the composer, and nothing on another channel. */
export function getWhatsappComposerProps({ channel, replyWindowEndsAt }: Conversation): LimitProps {
  if (channel !== 'whatsapp') return {};
  return {
    maxLength: WHATSAPP_MAX_TEXT_LENGTH,
    getFilesError: getWhatsappFilesError,
    footer: replyWindowEndsAt !== null && <ReplyWindowHint endsAt={replyWindowEndsAt} />,
  };
}
