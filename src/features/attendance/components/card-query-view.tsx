import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';

interface CardQueryViewProps<TData> {
  query: QueryResult<TData>;
  skeletonRowCount: number;
  children: (data: TData) => ReactNode;
}

/** A QueryView for one card among several: its failure takes a line, not the screen. */
export function CardQueryView<TData>({ query, skeletonRowCount, children }: CardQueryViewProps<TData>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <RowCardSkeleton rowCount={skeletonRowCount} />;

  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Banner icon="cloud-offline-outline" message={t('attendance.cardLoadError')} action={action} isRounded />;
}
