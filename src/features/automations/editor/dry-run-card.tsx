import type { ReactElement } from 'react';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { NewAutomation } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { createDryRunQuery } from '../automations.service';
import { type CatalogueProps, findSubjectType } from '../catalogue';
import { localizeText, useTextContext } from '../texts/text-context';

export function DryRunCard({
  catalogue,
  automation,
}: CatalogueProps & { automation: NewAutomation }): ReactElement | null {
  const context = useTextContext(catalogue);
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const results = useQuery(createDryRunQuery(automation)).data?.results;
  const subjectType = findSubjectType(catalogue, automation.trigger.type);
  if (!results || !subjectType) return null;

  const count = results.filter(({ isMatch }) => isMatch).length;
  const noun = localizeText(context, count === 1 ? subjectType.singularName : subjectType.pluralName);
  const tone = count > 0 ? 'success' : 'neutral';
  const tint = colors[`${tone}Tint`];

  return (
    <Card hasDividers style={{ backgroundColor: tint, borderColor: tint }}>
      <ListRow
        leading={<Icon name="flask" color={tone} />}
        title={context.t('automations.dryRun.matchCount', { count, noun })}
        subtitle={context.t('automations.dryRun.testedCount', { count: results.length })}
        hasChevron
        onPress={() => navigation.navigate('AutomationDryRun', { automation })}
      />
    </Card>
  );
}
