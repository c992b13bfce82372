import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/states/query-view';
import type { AutomationCatalogue } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { catalogueQuery } from '../automations.service';
import { CardListSkeleton } from './card-list';

/** Every rule and run is described with the catalogue, so each screen waits for it. */
export function CatalogueView({ children }: { children: (catalogue: AutomationCatalogue) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useQuery(catalogueQuery)} skeleton={<CardListSkeleton />} errorTitle={t('automations.loadError')}>
      {children}
    </QueryView>
  );
}
