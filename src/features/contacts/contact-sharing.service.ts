import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { type ContactDetail, exportContactData } from '@/infrastructure/api/generated';
import { formatVcard } from './vcard';

const MIME_TYPES = { vcf: 'text/x-vcard', json: 'application/json' };
const MAX_BASE_NAME_LENGTH = 60;

export function callPhone(phone: string): void {
  openURL(`tel:${phone}`).catch(() => showToast({ message: t('contactRecord.callUnavailable'), isError: true }));
}

export async function copyAddress(value: string): Promise<void> {
  await setStringAsync(value);
  showToast({ message: t('contactRecord.copied') });
}

async function shareText(text: string, contactName: string, extension: keyof typeof MIME_TYPES): Promise<void> {
  const { fileTransfer } = getAdapters();
  // Customers choose their own names, so only letters and digits become part of the path.
  const baseName = contactName
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  const name = `${baseName || 'contact'}.${extension}`;
  const uri = await fileTransfer.saveTextDownload(text, `contacts/${name}`);
  await fileTransfer.shareFile(uri, { name, mime: MIME_TYPES[extension] });
}

export function shareVcard(contact: ContactDetail): Promise<void> {
  return shareText(formatVcard(contact), contact.name, 'vcf');
}

export async function shareContactData({ id, name }: ContactDetail): Promise<void> {
  const { data } = await exportContactData({ path: { contactId: id } });
  await shareText(JSON.stringify(data, null, 2), name, 'json');
}
