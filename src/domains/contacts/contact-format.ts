import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Contact } from '@/infrastructure/api/generated';

/** Groups the digits of an E.164 number. An email is returned unchanged. */
export function formatAddress(value: string): string {
  return parsePhoneNumberFromString(value, { extract: false })?.formatInternational() ?? value;
}

/** The line that tells two contacts with the same name apart. */
export function getContactSubtitle({
  org,
  email,
  phone,
}: Pick<Contact, 'org' | 'email' | 'phone'>): string | undefined {
  return org ?? email ?? (phone === null ? undefined : formatAddress(phone));
}
