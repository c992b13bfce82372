import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { countUnsentEntries, signOut } from '../session/session.service';

/** Returns the text that tells the member what a sign-out would lose. */
export async function getSignOutWarning(): Promise<string> {
  const unsentCount = await countUnsentEntries();
  return unsentCount > 0 ? t('settings.signOut.unsent', { count: unsentCount }) : t('settings.signOut.message');
}

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('settings.signOut.title'),
    message: await getSignOutWarning(),
    confirmLabel: t('settings.signOut.confirm'),
    isDestructive: true,
  });
  if (isConfirmed) await signOut();
}
