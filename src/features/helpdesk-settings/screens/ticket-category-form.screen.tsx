import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CategoryForm } from '../components/category-form';
import { SettingsContent } from '../components/settings-content';

export function TicketCategoryFormScreen({ route }: ScreenProps<'TicketCategoryForm'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const { t } = useTranslation();
  const query = useQuery(ticketCategoriesQuery);
  const listedCategory = query.data?.find(({ id }) => id === categoryId);
  // The form outlives the deletion of its category while the screen closes.
  const [category, setCategory] = useState(listedCategory);
  if (listedCategory && listedCategory.id !== category?.id) setCategory(listedCategory);

  if (!categoryId || category) return <CategoryForm key={category?.id} category={category} />;
  return (
    <Screen background="surface" header={<DetailHeader title={t('helpdeskSettings.categories.edit')} />}>
      <SettingsContent query={query}>
        {() => (
          <ErrorView title={t('helpdeskSettings.loadError')} error={{ code: 'not_found' }} onRetry={query.refetch} />
        )}
      </SettingsContent>
    </Screen>
  );
}
