import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';

interface SettingsContentProps<TData> {
  query: QueryResult<TData>;
  introduction?: string;
  children: (data: TData) => ReactNode;
}

export function SettingsContent<TData>({ query, introduction, children }: SettingsContentProps<TData>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {query.data !== undefined && <ConnectionBanner query={query} />}
      <ScrollContent onRefresh={query.refetch}>
        {introduction !== undefined && (
          <AppText variant="bodySmall" color="textMuted">
            {introduction}
          </AppText>
        )}
        <QueryView
          query={query}
          skeleton={<RowCardSkeleton rowCount={4} />}
          errorTitle={t('helpdeskSettings.loadError')}
        >
          {children}
        </QueryView>
      </ScrollContent>
    </>
  );
}
