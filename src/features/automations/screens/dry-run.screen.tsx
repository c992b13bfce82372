import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import type { ScreenProps } from '@/domains/routes/route-params';
import { CatalogueView } from '../components/catalogue-view';
import { DryRunResults } from '../components/dry-run-results';

export function DryRunScreen({ route }: ScreenProps<'AutomationDryRun'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('automations.dryRun.title')} />}>
      <CatalogueView>
        {(catalogue) => <DryRunResults catalogue={catalogue} automation={route.params.automation} />}
      </CatalogueView>
    </Screen>
  );
}
