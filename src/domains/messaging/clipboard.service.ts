import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: t('messaging.menu.copied') });
}
