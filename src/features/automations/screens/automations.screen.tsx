import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { AutomationCatalogue } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { automationsQuery } from '../automations.service';
import { AutomationList } from '../components/automation-list';
import { CardSlot } from '../components/card-list';
import { CatalogueView } from '../components/catalogue-view';
import { RunList } from '../components/run-list';
import { TemplateList } from '../components/template-list';

const TABS = ['rules', 'templates', 'history'] as const;

export function AutomationsScreen({ navigation, route }: ScreenProps<'Automations'>): ReactElement {
  const { t } = useTranslation();
  const { data: automations = [] } = useQuery(automationsQuery);
  const tab = TABS.find((value) => value === route.params?.tab) ?? 'rules';

  function renderTab(catalogue: AutomationCatalogue): ReactElement {
    if (tab === 'templates') return <TemplateList catalogue={catalogue} />;
    if (tab === 'history') return <RunList catalogue={catalogue} />;
    return <AutomationList catalogue={catalogue} onShowTemplates={() => navigation.setParams({ tab: 'templates' })} />;
  }

  const headerActions = (
    <>
      {tab === 'rules' && automations.length > 1 && (
        <IconButton
          icon="swap-vertical"
          label={t('automations.order.title')}
          onPress={() => navigation.navigate('AutomationOrder')}
        />
      )}
      <IconButton
        variant="filled"
        icon="add"
        label={t('automations.create')}
        onPress={() => navigation.navigate('AutomationEditor')}
      />
    </>
  );

  return (
    <Screen header={<DetailHeader title={t('automations.title')} actions={headerActions} />}>
      <CardSlot>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`automations.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
      </CardSlot>
      <CatalogueView>{renderTab}</CatalogueView>
    </Screen>
  );
}
