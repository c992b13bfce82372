import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';

export function ContactsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="tinted"
      icon="people-outline"
      label={t('contacts.title')}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
