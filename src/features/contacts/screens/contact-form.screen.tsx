import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { contactFieldsQuery, createContactQuery } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { ContactForm } from '../components/contact-form';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const contactId = route.params?.contactId;
  const isNew = contactId === undefined;
  const contactQuery = useQuery(createContactQuery(contactId ?? ''), { isEnabled: !isNew });
  const fieldsQuery = useQuery(contactFieldsQuery);
  const header = <DetailHeader title={t(isNew ? 'contacts.newContact' : 'contactRecord.form.editTitle')} />;

  if (fieldsQuery.data && (isNew || contactQuery.data)) {
    return <ContactForm header={header} contact={contactQuery.data} fields={fieldsQuery.data} />;
  }
  const { error, refetch } = fieldsQuery.data ? contactQuery : fieldsQuery;
  return (
    <Screen background="surface" header={header}>
      {error ? (
        <ErrorView title={t('contactRecord.form.loadError')} error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
