import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { MergeForm } from '../components/merge-form';
import { createMergePairQuery } from '../contact-merge.service';

export function ContactMergeScreen({ route, navigation }: ScreenProps<'ContactMerge'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createMergePairQuery(route.params.targetId, route.params.sourceId));
  const header = <DetailHeader title={t('contactMerge.title')} />;
  const goBack = (): void => navigation.goBack();

  // After a merge, both ids lead to the same contact.
  if (query.data && query.data.target.id !== query.data.source.id) {
    return <MergeForm header={header} pair={query.data} onMerged={goBack} />;
  }
  return (
    <Screen header={header}>
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <RowCardSkeleton rowCount={4} />
          </ScrollContent>
        }
        errorTitle={t('contacts.loadError')}
      >
        {() => (
          <EmptyState
            icon="git-merge"
            title={t('contactMerge.alreadyMerged.title')}
            message={t('contactMerge.alreadyMerged.message')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
