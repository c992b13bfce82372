import { Button } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCopyOutline } from 'react-icons/io5';
import { membersQuery } from '../../api/directory.queries.ts';
import { useProfile } from '../../api/profile-context.ts';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { getShiftPlan, type ShiftPlan } from '../../generated/index.ts';
import { CopyWeekDialog } from './copy-week-dialog.tsx';
import { PlanGrid } from './plan-grid.tsx';
import { type PlanFilter, PlanToolbar } from './plan-toolbar.tsx';
import { ShiftPanel } from './shift-panel.tsx';
import type { ShiftDraft } from './use-shift-form.hook.ts';

export function ShiftsPage(): ReactElement {
  const { t } = useTranslation();
  const timeZone = useProfile().company.timeZone.replaceAll('_', ' ');
  const [filter, setFilter] = useState<PlanFilter>({ searchText: '' });
  const [draft, setDraft] = useState<ShiftDraft>();
  const [isCopyRequested, setIsCopyRequested] = useState(false);
  const membersResult = useQuery(membersQuery);
  const planResult = useQuery({
    queryKey: ['shifts', filter.date],
    queryFn: async () => (await getShiftPlan({ query: { date: filter.date } })).data,
    placeholderData: keepPreviousData,
  });

  function renderActions({ dates, today, fromDate }: ShiftPlan): ReactElement {
    return (
      <>
        <Button variant="default" leftSection={<IoCopyOutline size={18} />} onClick={() => setIsCopyRequested(true)}>
          {t('shifts.copy.action')}
        </Button>
        <Button
          leftSection={<IoAdd size={20} />}
          onClick={() => setDraft({ date: dates.includes(today) ? today : fromDate })}
        >
          {t('shifts.add')}
        </Button>
      </>
    );
  }

  return (
    <Page
      title={t('shifts.title')}
      description={t('shifts.description', { timeZone })}
      actions={planResult.data && renderActions(planResult.data)}
    >
      <QueryView query={planResult}>
        {(plan) => (
          <>
            <PlanToolbar plan={plan} filter={filter} onChange={setFilter} />
            <QueryView query={membersResult}>
              {(members) => <PlanGrid plan={plan} members={members} filter={filter} onOpenDraft={setDraft} />}
            </QueryView>
            {isCopyRequested && (
              <CopyWeekDialog plan={plan} team={filter.team} onClose={() => setIsCopyRequested(false)} />
            )}
          </>
        )}
      </QueryView>
      {draft && <ShiftPanel draft={draft} onClose={() => setDraft(undefined)} />}
    </Page>
  );
}
