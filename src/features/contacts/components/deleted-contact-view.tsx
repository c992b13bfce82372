import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { restoreDeletedContact } from '../contact-actions.service';

export function DeletedContactView({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const [isRestoring, startRestoring] = useTransition();
  return (
    <EmptyState
      icon="trash"
      tone="neutral"
      title={t('contactRecord.deletion.deletedTitle', { name: contact.name })}
      message={t('contactRecord.groups.deleted.description')}
      action={{
        label: t('contactRecord.deletion.restore'),
        icon: 'arrow-undo',
        isLoading: isRestoring,
        onPress: () => startRestoring(() => restoreDeletedContact(contact.id)),
      }}
    />
  );
}
