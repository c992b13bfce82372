import { type ReactElement, useState } from 'react';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { EmptyState } from '@/components/states/empty-state';
import { HiddenWhileTyping } from '@/domains/messaging/components/hidden-while-typing';
import type { AutomationDryRunResult, NewAutomation } from '@/infrastructure/api/generated';
import { createSinglePageQuery } from '@/infrastructure/cache/single-page-query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { createDryRunQuery } from '../automations.service';
import { type CatalogueProps, findSubjectType } from '../catalogue';
import { describeActions, describeConditions, describeTrigger } from '../texts/report-lines';
import { localizeText, useTextContext } from '../texts/text-context';
import { CardList, CardSlot } from './card-list';
import { ReportLineRow, SubjectRow } from './report-rows';

const GROUPS = ['matched', 'unmatched'] as const;
const MAX_SEARCH_LENGTH = 100;

type ResultGroup = (typeof GROUPS)[number];

interface ResultCardProps extends CatalogueProps {
  result: AutomationDryRunResult;
  /** Also shows the checks that a matching record passed. */
  isDetailed: boolean;
}

function ResultCard({ catalogue, result, isDetailed }: ResultCardProps): ReactElement {
  const context = useTextContext(catalogue);
  const { subject, report, isMatch, triggeredAt } = result;
  const lines = [
    ...(isDetailed ? [describeTrigger(context, report, triggeredAt)] : []),
    ...(isDetailed || !isMatch ? describeConditions(context, report) : []),
    ...describeActions(context, report, 'dry'),
  ];
  return (
    <Card hasDividers>
      <SubjectRow catalogue={catalogue} subject={subject} />
      {lines.map((line, index) => (
        <ReportLineRow key={index} {...line} />
      ))}
    </Card>
  );
}

export function DryRunResults({ catalogue, automation }: CatalogueProps & { automation: NewAutomation }): ReactElement {
  const context = useTextContext(catalogue);
  const { t } = context;
  const [group, setGroup] = useState<ResultGroup>('matched');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH));
  const query = useQuery(createDryRunQuery(automation, search));
  const searchPrompt = findSubjectType(catalogue, automation.trigger.type)?.searchPrompt;

  const results = query.data?.results.map((result) => ({ ...result, id: result.subject.id }));
  const resultsByView = {
    search: results,
    matched: results?.filter(({ isMatch }) => isMatch),
    unmatched: results?.filter(({ isMatch }) => !isMatch),
  };
  const view = search === '' ? group : 'search';

  function formatGroupLabel(value: ResultGroup): string {
    const label = t(`automations.dryRun.${value}.label`);
    const resultCount = resultsByView[value]?.length;
    return resultCount === undefined ? label : `${label} · ${resultCount}`;
  }

  return (
    <>
      <CardSlot>
        <Column gap="sm">
          <HiddenWhileTyping>
            <Banner icon="flask" tone="success" message={t('automations.dryRun.notice')} isRounded />
          </HiddenWhileTyping>
          {searchPrompt && (
            <SearchField
              placeholder={localizeText(context, searchPrompt)}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {view !== 'search' && (
            <SegmentedControl
              options={GROUPS.map((value) => ({ value, label: formatGroupLabel(value) }))}
              selectedValue={group}
              onSelect={setGroup}
            />
          )}
        </Column>
      </CardSlot>
      <CardList
        query={createSinglePageQuery(query, view, resultsByView[view])}
        errorTitle={t('automations.dryRun.loadError')}
        emptyState={
          <EmptyState
            icon={view === 'search' ? 'search' : 'flask'}
            title={t(`automations.dryRun.${view}.emptyTitle`)}
            message={t(`automations.dryRun.${view}.emptyMessage`)}
          />
        }
        renderCard={(result) => <ResultCard catalogue={catalogue} result={result} isDetailed={view === 'search'} />}
      />
    </>
  );
}
