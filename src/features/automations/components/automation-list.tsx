import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/forms/toggle';
import { showErrorToast } from '@/components/overlays/toast.store';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { createSinglePageQuery } from '@/infrastructure/cache/single-page-query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { automationsQuery, setAutomationEnabled } from '../automations.service';
import type { CatalogueProps } from '../catalogue';
import { AutomationStatus } from './automation-status';
import { CardList } from './card-list';
import { RuleCard } from './rule-card';

export function AutomationList({
  catalogue,
  onShowTemplates,
}: CatalogueProps & { onShowTemplates: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useQuery(automationsQuery);

  return (
    <CardList
      query={createSinglePageQuery(query, automationsQuery.key, query.data)}
      errorTitle={t('automations.loadError')}
      emptyState={
        <EmptyState
          icon="flash"
          title={t('automations.empty.title')}
          message={t('automations.empty.message')}
          action={{ label: t('automations.empty.action'), onPress: onShowTemplates }}
        />
      }
      renderCard={(automation) => (
        <RuleCard
          catalogue={catalogue}
          rule={automation}
          trailing={
            <Toggle
              label={automation.name}
              isOn={automation.enabled}
              onChange={(enabled) => void setAutomationEnabled(automation.id, enabled).catch(showErrorToast)}
            />
          }
          onPress={() => navigation.navigate('AutomationEditor', { automationId: automation.id })}
        >
          <AutomationStatus catalogue={catalogue} automation={automation} />
        </RuleCard>
      )}
    />
  );
}
