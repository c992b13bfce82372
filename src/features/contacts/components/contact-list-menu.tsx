import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useHasRole } from '@/domains/session/session.store';

export function ContactListMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const isManager = useHasRole('manager');
  return (
    <>
      <IconButton
        variant="tinted"
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={sheet.openSheet}
      />
      <ActionSheet
        {...sheet.controlProps}
        actions={[
          {
            icon: 'cloud-upload-outline',
            label: t('contactImport.title'),
            onPress: () => navigation.navigate('ContactImports'),
          },
          {
            icon: 'share-outline',
            label: t('contactImport.export.title'),
            isHidden: !isManager,
            onPress: () => navigation.navigate('ContactExport'),
          },
          {
            icon: 'git-merge-outline',
            label: t('contacts.duplicates'),
            onPress: () => navigation.navigate('ContactDuplicates'),
          },
          {
            icon: 'ban-outline',
            label: t('contactRecord.groups.blocked.title'),
            onPress: () => navigation.navigate('ContactGroup', { group: 'blocked' }),
          },
          {
            icon: 'trash-outline',
            label: t('contactRecord.groups.deleted.title'),
            onPress: () => navigation.navigate('ContactGroup', { group: 'deleted' }),
          },
        ]}
      />
    </>
  );
}
