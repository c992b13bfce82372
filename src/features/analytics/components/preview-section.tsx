import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { CardQueryView } from '@/components/states/card-query-view';
import type { Page } from '@/infrastructure/cache/paginated-query';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';

const PREVIEW_ROW_COUNT = 5;

interface PreviewSectionProps<TItem> extends PropsWithChildren {
  title: string;
  query: QueryResult<Page<TItem>>;
  renderRow: (item: TItem) => ReactElement;
  onSeeAll: () => void;
}

/** The first rows of a list. `children` go between the title and the rows. */
export function PreviewSection<TItem extends { id: string }>({
  title,
  query,
  renderRow,
  onSeeAll,
  children,
}: PreviewSectionProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const hasMoreRows = (query.data?.items.length ?? 0) > PREVIEW_ROW_COUNT;

  return (
    <Section title={title} action={hasMoreRows ? { label: t('common.seeAll'), onPress: onSeeAll } : undefined}>
      {children}
      <CardQueryView query={query} skeletonRowCount={3}>
        {({ items }) => (
          <Card hasDividers>
            {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
              <Fragment key={item.id}>{renderRow(item)}</Fragment>
            ))}
            {items.length === 0 && (
              <ListRow
                leading={<IconTile icon="stats-chart" tone="neutral" />}
                title={t('analytics.noRecords.title')}
                subtitle={t('analytics.noRecords.message')}
              />
            )}
          </Card>
        )}
      </CardQueryView>
    </Section>
  );
}
