import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';

/** Shows a toast when no installed app handles `url`. */
export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ message: t('messaging.linkError'), isError: true }));
}
