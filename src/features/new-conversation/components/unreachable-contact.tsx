import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Recipient } from '../hooks/use-recipient.hook';

export function UnreachableContact({ recipient }: { recipient: Recipient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editAction = {
    label: t('newConversation.editContact'),
    onPress: () => navigation.navigate('ContactForm', { contactId: recipient.contact.id }),
  };
  const reason = recipient.hasChannel ? 'noAddress' : 'noChannel';
  return (
    <EmptyState
      icon={recipient.hasChannel ? 'at-outline' : 'link-outline'}
      title={t(`newConversation.${reason}.title`)}
      message={t(`newConversation.${reason}.message`)}
      action={recipient.hasChannel ? editAction : undefined}
    />
  );
}
