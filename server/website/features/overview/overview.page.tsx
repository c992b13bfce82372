import { Alert, Anchor } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';
import { useProfile } from '../../api/profile-context.ts';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { getCompanyOverview } from '../../generated/index.ts';
import { MetricCards } from './metric-cards.tsx';
import { SetupChecklist } from './setup-checklist.tsx';

// Some steps are completed on a phone while this page stays open.
const REFETCH_INTERVAL_MS = 15_000;

export function OverviewPage(): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const query = useQuery({
    queryKey: ['overview'],
    queryFn: async () => (await getCompanyOverview()).data,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <Page title={t('overview.title')} description={t('overview.description', { name: company.name })}>
      <QueryView query={query}>
        {(overview) => (
          <>
            {overview.brokenChannelCount > 0 && (
              <Alert color="danger" icon={<IoWarning size={20} />}>
                {t('overview.brokenChannels', { count: overview.brokenChannelCount })}{' '}
                <Anchor component={Link} to="/channels" size="sm" fw={600} underline="always">
                  {t('overview.repairChannels')}
                </Anchor>
              </Alert>
            )}
            <MetricCards overview={overview} />
            <SetupChecklist overview={overview} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
