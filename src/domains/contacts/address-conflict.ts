import { t } from 'i18next';
import { z } from 'zod';
import type { RequestError } from '@/infrastructure/api/request-error';
import { formatAddress } from './contact-format';

const addressConflictSchema = z.object({
  value: z.string(),
  contactId: z.string(),
  contactName: z.string(),
  isDeleted: z.boolean(),
});

/** The other contact that has a phone or email that was just entered. */
export type AddressConflict = z.infer<typeof addressConflictSchema>;

export function parseAddressConflict({ code, details }: RequestError): AddressConflict | undefined {
  return code === 'contact_address_conflict' ? addressConflictSchema.safeParse(details).data : undefined;
}

export function getAddressConflictText({ value, contactName, isDeleted }: AddressConflict): string {
  const key = isDeleted ? 'contacts.deletedAddressConflict' : 'contacts.addressConflict';
  return t(key, { name: contactName, value: formatAddress(value) });
}
