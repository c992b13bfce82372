import MailComposer, { type MailComposerOptions } from 'nodemailer/lib/mail-composer';
import { createReadContext, SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import { emailSettingsSchema } from '../../src/modules/email/email.schemas.ts';
import { receiveEmail } from '../../src/modules/email/inbound-email.service.ts';

/** Builds the MIME message that a customer's mail program would, and passes it to the real inbound code. */
export async function sendCustomerEmail(
  runtime: Runtime,
  channel: ChannelRow,
  mail: MailComposerOptions,
): Promise<{ raw: Buffer; conversationId: string | undefined }> {
  const { address } = emailSettingsSchema.parse(channel.settings);
  const raw = await new MailComposer({ ...mail, to: address, date: runtime.clock.now() }).compile().build();
  const context = createReadContext(runtime, { companyId: channel.companyId, actor: SYSTEM_ACTOR });
  return { raw, conversationId: await receiveEmail(context, channel, raw) };
}
