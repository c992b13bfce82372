import { type ReactElement, useState } from 'react';
import { FilterChips } from '@/components/controls/filter-chips';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Automation, AutomationRun } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { automationsQuery, createRunListQuery } from '../automations.service';
import { type CatalogueProps, getRuleAppearance } from '../catalogue';
import { useTextContext } from '../texts/text-context';
import { CardList } from './card-list';
import { RunStatusPill } from './run-status-pill';

const FILTERS = ['all', 'failed'] as const;

interface RunCardProps extends CatalogueProps {
  run: AutomationRun;
  automation: Automation | undefined;
}

function RunCard({ catalogue, run, automation }: RunCardProps): ReactElement {
  const { t, formatters } = useTextContext(catalogue);
  const navigation = useAppNavigation();
  const rule = { templateKey: automation?.templateKey ?? null, trigger: run.report.trigger };

  return (
    <Card hasDividers>
      <ListRow
        leading={<IconTile {...getRuleAppearance(catalogue, rule)} size={36} />}
        title={run.subject?.title ?? t('automations.report.deletedSubject')}
        subtitle={run.automationName}
        trailing={
          <Column gap="xs" align="flex-end">
            <AppText variant="caption" color="textMuted">
              {formatters.formatTimeOrDay(run.ranAt)}
            </AppText>
            <Row>
              <RunStatusPill status={run.status} />
            </Row>
          </Column>
        }
        onPress={() => navigation.navigate('AutomationRun', { runId: run.id })}
      />
    </Card>
  );
}

/** The runs of one automation, or of all without `automationId`. */
export function RunList({ catalogue, automationId }: CatalogueProps & { automationId?: string }): ReactElement {
  const { t } = useTextContext(catalogue);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const automations = useQuery(automationsQuery).data;
  const query = usePaginatedQuery(
    createRunListQuery({ automationId, status: filter === 'failed' ? 'error' : undefined }),
  );

  return (
    <>
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`automations.history.${value}.label`) }))}
        selectedValue={filter}
        isOutlined
        onSelect={setFilter}
      />
      <CardList
        query={query}
        errorTitle={t('automations.history.loadError')}
        emptyState={
          <EmptyState
            icon={filter === 'failed' ? 'checkmark-done' : 'time'}
            tone={filter === 'failed' ? 'success' : 'primary'}
            title={t(`automations.history.${filter}.emptyTitle`)}
            message={t(`automations.history.${filter}.emptyMessage`)}
          />
        }
        renderCard={(run) => (
          <RunCard
            catalogue={catalogue}
            run={run}
            automation={automations?.find(({ id }) => id === run.automationId)}
          />
        )}
      />
    </>
  );
}
