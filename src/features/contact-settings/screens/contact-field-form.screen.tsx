import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { contactFieldsQuery } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { ContactFieldForm } from '../components/contact-field-form';

export function ContactFieldFormScreen({ route }: ScreenProps<'ContactFieldForm'>): ReactElement {
  const { t } = useTranslation();
  const fieldId = route.params?.fieldId;
  const query = useQuery(contactFieldsQuery);
  const field = query.data?.find(({ id }) => id === fieldId);
  const title = t(fieldId ? 'contactSettings.fields.edit' : 'contactSettings.fields.new');
  const errorTitle = t('contactSettings.fields.loadError');

  if (field || !fieldId) return <ContactFieldForm title={title} field={field} />;
  return (
    <Screen background="surface" header={<DetailHeader title={title} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} errorTitle={errorTitle}>
        {() => <ErrorView title={errorTitle} error={{ code: 'not_found' }} onRetry={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
