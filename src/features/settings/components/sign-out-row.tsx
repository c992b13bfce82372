import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { confirmSignOut } from '@/domains/account/sign-out.service';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('settings.signOut.label')}
      leading={<IconTile icon="log-out" tone="danger" size={30} />}
      isDestructive
      onPress={() => void confirmSignOut().catch(showErrorToast)}
    />
  );
}
