import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { DetailHeader } from '@/components/layout/screen-header';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactImport } from '@/infrastructure/api/generated';
import { deleteImport } from '../contact-import.service';

const DELETION_KINDS = {
  mapping: 'draft',
  previewing: 'draft',
  ready: 'draft',
  importing: 'running',
  completed: 'report',
} as const;

interface ImportHeaderProps {
  title: string;
  contactImport: ContactImport;
  onDeleted?: () => void;
}

export function ImportHeader({ title, contactImport, onDeleted }: ImportHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const kind = DELETION_KINDS[contactImport.status];
  const label = t(`contactImport.deletion.${kind}.action`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`contactImport.deletion.${kind}.title`),
      message: t(`contactImport.deletion.${kind}.message`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteImport(contactImport.id);
    onDeleted?.();
    navigation.goBack();
  }

  return (
    <DetailHeader
      title={
        <>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {contactImport.fileName}
          </AppText>
        </>
      }
      actions={
        <IconButton
          icon={kind === 'running' ? 'stop-circle-outline' : 'trash-outline'}
          label={label}
          onPress={() => void confirmDeletion().catch(showErrorToast)}
        />
      }
    />
  );
}
