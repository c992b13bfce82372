import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { hideToast, showToast } from '@/components/overlays/toast.store';
import { createTransferError } from '@/domains/attachments/transfer-error';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { type ContactDetail, exportContactData } from '@/infrastructure/api/generated';
import { formatVcard } from './vcard';

const MAX_BASE_NAME_LENGTH = 60;

export function callPhone(phone: string): void {
  openURL(`tel:${phone}`).catch(() => showToast({ message: t('contactRecord.callUnavailable'), isError: true }));
}

/** Customers choose their own names, so only letters and digits become part of a path. */
function buildFileName(contactName: string, extension: string): string {
  const baseName = contactName
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return `${baseName || 'contact'}.${extension}`;
}

export async function shareVcard(contact: ContactDetail): Promise<void> {
  const { fileTransfer } = getAdapters();
  const name = buildFileName(contact.name, 'vcf');
  const uri = await fileTransfer.saveTextDownload(formatVcard(contact), `contacts/${name}`);
  await fileTransfer.shareFile(uri, { name, mime: 'text/x-vcard' });
}

export async function shareContactData(contact: ContactDetail): Promise<void> {
  const { fileTransfer } = getAdapters();
  const name = buildFileName(contact.name, 'zip');
  const { url } = (await exportContactData({ path: { contactId: contact.id } })).data;
  showToast({ message: t('contactRecord.preparingExport') });
  const uri = await fileTransfer
    .downloadFile(url, `contacts/${name}`, {})
    .catch(() => Promise.reject(createTransferError()));
  hideToast();
  await fileTransfer.shareFile(uri, { name, mime: 'application/zip' });
}
