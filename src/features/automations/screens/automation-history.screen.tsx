import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import type { ScreenProps } from '@/domains/routes/route-params';
import { CatalogueView } from '../components/catalogue-view';
import { RunList } from '../components/run-list';

export function AutomationHistoryScreen({ route }: ScreenProps<'AutomationHistory'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('automations.tabs.history')} />}>
      <CatalogueView>
        {(catalogue) => <RunList catalogue={catalogue} automationId={route.params.automationId} />}
      </CatalogueView>
    </Screen>
  );
}
