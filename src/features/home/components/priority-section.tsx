import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { PriorityItem } from '@/infrastructure/api/generated';
import { isTicketItem, PriorityItemRow } from './priority-item-row';

export function PrioritySection({ items, now }: { items: PriorityItem[]; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openFullList(): void {
    if (items.every(isTicketItem)) navigation.navigate('Tabs', { screen: 'Helpdesk' });
    else navigation.navigate('Tabs', { screen: 'Inbox', params: { filter: 'all' } });
  }

  return (
    <Section
      title={t('home.priority.title')}
      action={items.length > 0 ? { label: t('common.seeAll'), onPress: openFullList } : undefined}
    >
      <Card hasDividers>
        {items.map((item) => (
          <PriorityItemRow key={item.entityId} item={item} now={now} />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t('home.empty.title')}
            subtitle={t('home.empty.message')}
            leading={<IconTile icon="checkmark-done" tone="success" />}
          />
        )}
      </Card>
    </Section>
  );
}
