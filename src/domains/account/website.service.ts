import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/components/overlays/toast.store';
import { getApiUrl } from '@/infrastructure/api/api-client';

export async function openWebsitePage(page: 'sign-in' | 'sign-up' | 'forgot-password'): Promise<void> {
  const url = `${getApiUrl()}/web/${page}`;
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ message: t('account.browserUnavailable', { url }), isError: true });
  }
}
