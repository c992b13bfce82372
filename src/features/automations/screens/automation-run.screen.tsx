import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Row } from '@/components/layout/stack';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AutomationRun } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { createRunQuery, retryRun } from '../automations.service';
import { CardListSkeleton } from '../components/card-list';
import { CatalogueView } from '../components/catalogue-view';
import { RunReport } from '../components/run-report';
import { RunStatusPill } from '../components/run-status-pill';

function RunHeader({ run: { ranAt, status } }: { run: AutomationRun }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  return (
    <DetailHeader
      title={
        <AppText variant="heading" numberOfLines={2}>
          {t('automations.report.time', { day: formatDay(ranAt), time: formatTime(ranAt) })}
        </AppText>
      }
      actions={
        <Row>
          <RunStatusPill status={status} />
        </Row>
      }
    />
  );
}

function RunFooter({ run }: { run: AutomationRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRetrying, startRetry] = useTransition();
  const hasFailed = run.status === 'error';

  async function submitRetry(): Promise<void> {
    const { status } = await retryRun(run);
    showToast({ message: t(`automations.retryResults.${status}`), isError: status === 'error' });
  }

  return (
    <Row align="stretch">
      {hasFailed && (
        <Button
          variant="secondary"
          label={t('automations.report.retry')}
          isFlexible
          isLoading={isRetrying}
          onPress={() => startRetry(() => submitRetry().catch(showErrorToast))}
        />
      )}
      <Button
        variant={hasFailed ? 'primary' : 'secondary'}
        label={t('automations.report.edit')}
        isFlexible
        onPress={() => navigation.navigate('AutomationEditor', { automationId: run.automationId })}
      />
    </Row>
  );
}

export function AutomationRunScreen({ route }: ScreenProps<'AutomationRun'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createRunQuery(route.params.runId));

  return (
    <Screen
      header={query.data ? <RunHeader run={query.data} /> : <DetailHeader />}
      footer={query.data && <RunFooter run={query.data} />}
    >
      <CatalogueView>
        {(catalogue) => (
          <QueryView query={query} skeleton={<CardListSkeleton />} errorTitle={t('automations.report.loadError')}>
            {(run) => (
              <>
                <ConnectionBanner query={query} />
                <ScrollContent onRefresh={query.refetch}>
                  <RunReport catalogue={catalogue} run={run} />
                </ScrollContent>
              </>
            )}
          </QueryView>
        )}
      </CatalogueView>
    </Screen>
  );
}
