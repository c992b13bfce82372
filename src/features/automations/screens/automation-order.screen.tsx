import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { ReorderableList } from '@/components/lists/reorderable-list';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { Automation } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { automationsQuery, moveAutomation } from '../automations.service';
import { CardListSkeleton } from '../components/card-list';
import { useStyles } from './automation-order.styles';

export function AutomationOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQuery(automationsQuery);

  function renderAutomation({ name, enabled }: Automation, index: number): ReactElement {
    return (
      <ListRow
        leading={
          <AppText weight="bold" color="primary" isCentered style={styles.ordinal}>
            {index + 1}
          </AppText>
        }
        title={name}
        subtitle={t(enabled ? 'automations.status.on' : 'automations.status.off')}
      />
    );
  }

  function handleMove(fromIndex: number, toIndex: number): void {
    const automation = query.data?.[fromIndex];
    if (automation) moveAutomation(automation.id, toIndex).catch(showErrorToast);
  }

  return (
    <Screen header={<DetailHeader title={t('automations.order.title')} />}>
      <QueryView query={query} skeleton={<CardListSkeleton />} errorTitle={t('automations.loadError')}>
        {(automations) => (
          <>
            <ConnectionBanner query={query} />
            <ScrollContent>
              <AppText variant="bodySmall" color="textMuted">
                {t('automations.order.hint')}
              </AppText>
              <Card hasDividers>
                <ReorderableList
                  items={automations}
                  getLabel={({ name }) => name}
                  renderItem={renderAutomation}
                  onMove={handleMove}
                />
              </Card>
            </ScrollContent>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
