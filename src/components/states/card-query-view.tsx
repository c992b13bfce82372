import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { Banner } from './banner';
import { RowCardSkeleton } from './row-card-skeleton';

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
  return <Banner icon="cloud-offline-outline" message={t('common.cardLoadError')} action={action} isRounded />;
}
