import { isDeepStrictEqual } from 'node:util';
import { type EmailSettings, emailSettingsSchema } from './email.schemas.ts';

export function hasMailServerChanged(storedSettings: unknown, { smtp, imap }: EmailSettings): boolean {
  const previous = emailSettingsSchema.parse(storedSettings);
  return !isDeepStrictEqual([previous.smtp, previous.imap], [smtp, imap]);
}
