import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { formatSubject } from './email-subject.ts';
import { type EmailReplyDefaults, MAX_CC_COUNT } from './email.schemas.ts';
import { findLatestEmailDetails } from './emails.repository.ts';
import { isValidCcAddress } from './mime/headers.ts';

/** Reply-all to the latest email. The agent sees these before sending; a reply never gets a Cc by itself. */
export async function getEmailReplyDefaults(context: Context, conversationId: string): Promise<EmailReplyDefaults> {
  const { channel, identityExternalId: to, lastSequence } = await getConversationRow(context, conversationId);
  if (channel !== 'email') throw new ApiError('not_found', 'Email conversation not found.');

  const { subject, sender, cc = [] } = (await findLatestEmailDetails(context, conversationId, lastSequence + 1)) ?? {};
  const participants = [...new Set([sender?.address ?? to, ...cc])];
  return {
    to,
    subject: formatSubject('', subject),
    cc: participants.filter((address) => address !== to && isValidCcAddress(address)).slice(0, MAX_CC_COUNT),
  };
}
