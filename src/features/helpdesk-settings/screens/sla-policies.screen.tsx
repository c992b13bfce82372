import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { showErrorToast } from '@/components/overlays/toast.store';
import { slaPoliciesQuery } from '@/domains/tickets/tickets.service';
import { zTicketPriority } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { SettingsContent } from '../components/settings-content';
import { SlaPolicySection } from '../components/sla-policy-section';
import { saveSlaPolicies } from '../sla-policies.service';

const DESCENDING_PRIORITIES = [...zTicketPriority.options].reverse();

export function SlaPoliciesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(slaPoliciesQuery);

  return (
    <Screen header={<DetailHeader title={t('helpdeskSettings.targets.title')} />}>
      <SettingsContent query={query} introduction={t('helpdeskSettings.targets.introduction')}>
        {(policies) =>
          DESCENDING_PRIORITIES.map((priority) => (
            <SlaPolicySection
              key={priority}
              priority={priority}
              policy={policies[priority]}
              onChange={(policy) => void saveSlaPolicies({ ...policies, [priority]: policy }).catch(showErrorToast)}
            />
          ))
        }
      </SettingsContent>
    </Screen>
  );
}
