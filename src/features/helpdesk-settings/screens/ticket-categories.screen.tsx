import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import type { TicketCategory } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { SettingsContent } from '../components/settings-content';
import { useDefaultAssignee } from '../hooks/use-default-assignee.hook';

function CategoryRow({ category }: { category: TicketCategory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const assignee = useDefaultAssignee(category.defaultAssigneeId);
  return (
    <ListRow
      title={category.name}
      subtitle={
        assignee
          ? t('helpdeskSettings.categories.assignedTo', { name: assignee.name })
          : t('helpdeskSettings.categories.assignedByManager')
      }
      leading={<IconTile icon={category.icon} />}
      hasChevron
      onPress={() => navigation.navigate('TicketCategoryForm', { categoryId: category.id })}
    />
  );
}

export function TicketCategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useQuery(ticketCategoriesQuery);

  const addButton = (
    <IconButton
      variant="filled"
      icon="add"
      label={t('helpdeskSettings.categories.create')}
      onPress={() => navigation.navigate('TicketCategoryForm')}
    />
  );

  return (
    <Screen header={<DetailHeader title={t('helpdeskSettings.categories.title')} actions={addButton} />}>
      <SettingsContent query={query} introduction={t('helpdeskSettings.categories.introduction')}>
        {(categories) => (
          <Card hasDividers>
            {categories.map((category) => (
              <CategoryRow key={category.id} category={category} />
            ))}
          </Card>
        )}
      </SettingsContent>
    </Screen>
  );
}
