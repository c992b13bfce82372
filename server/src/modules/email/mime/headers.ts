import type { AddressObject, ParsedMail } from 'mailparser';
import { sanitizeText } from '../../../infrastructure/database/sanitize-text.ts';
import { emailSchema } from '../../../infrastructure/http/common.schemas.ts';

const MAX_ADDRESS_LENGTH = 254;
const MAX_NAME_LENGTH = 120;

export interface EmailAddress {
  name: string | null;
  address: string;
}

/** Returns the first value of the header, unfolded and not decoded. `name` is in lower case. */
export function getRawHeader(mail: ParsedMail, name: string): string | undefined {
  const line = mail.headerLines.find(({ key }) => key === name)?.line;
  return line
    ?.slice(line.indexOf(':') + 1)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns every `<id>` of a header value, with its angle brackets. */
export function parseMessageIds(headerValue: string | undefined): string[] {
  return headerValue?.match(/<[!-;=?-~]{1,500}>/g) ?? [];
}

/** Mail can come from addresses that the API would refuse in a reply's Cc. */
export function isValidCcAddress(address: string): boolean {
  return emailSchema.safeParse(address).success;
}

/** Returns the well-formed addresses in lower case, with groups replaced by their members. */
export function listAddresses(header: AddressObject | AddressObject[] | undefined): EmailAddress[] {
  return [header ?? []]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry) => entry.group ?? entry)
    .map(({ name, address = '' }) => ({
      name: sanitizeText(name, MAX_NAME_LENGTH).trim() || null,
      address: address.toLowerCase(),
    }))
    .filter(({ address }) => address.length <= MAX_ADDRESS_LENGTH && /^[^\s\p{C}@]+@[^\s\p{C}@]+$/u.test(address));
}
