import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast } from '@/components/overlays/toast.store';
import { countUnsentEntries, signOut } from '@/domains/session/session.service';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();

  async function confirmSignOut(): Promise<void> {
    const unsentCount = await countUnsentEntries();
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: unsentCount > 0 ? t('settings.signOut.unsent', { count: unsentCount }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow
      title={t('settings.signOut.label')}
      leading={<IconTile icon="log-out" tone="danger" size={30} />}
      isDestructive
      onPress={() => void confirmSignOut().catch(showErrorToast)}
    />
  );
}
