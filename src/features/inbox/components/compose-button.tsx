import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';

export function ComposeButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="filled"
      icon="create-outline"
      label={t('newConversation.title')}
      onPress={() => navigation.navigate('NewConversation')}
    />
  );
}
