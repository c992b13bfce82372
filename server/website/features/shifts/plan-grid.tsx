import { Alert, Pagination, Paper, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoInformationCircle, IoPeople } from 'react-icons/io5';
import { EmptyState, NoResults } from '../../components/empty-state.tsx';
import type { Member, ShiftPlan } from '../../generated/index.ts';
import { matchesSearchText } from '../../i18n/search-text.ts';
import { formatPlanDate, formatTotalHours } from './plan-format.ts';
import classes from './plan-grid.module.css';
import { PlanRow } from './plan-row.tsx';
import type { PlanFilter } from './plan-toolbar.tsx';
import type { ShiftDraft } from './use-shift-form.hook.ts';

const PAGE_SIZE = 50;

interface PlanGridProps {
  plan: ShiftPlan;
  members: Member[];
  filter: PlanFilter;
  onOpenDraft: (draft: ShiftDraft) => void;
}

export function PlanGrid({ plan, members, filter: { team, searchText }, onOpenDraft }: PlanGridProps): ReactElement {
  const { t } = useTranslation();
  const [selectedPage, setSelectedPage] = useState(1);
  const matchingMembers = members
    .filter(({ status, teamIds }) => status !== 'disabled' && (!team || teamIds.includes(team.id)))
    .filter(({ name }) => matchesSearchText([name], searchText));
  const matchingIds = new Set(matchingMembers.map(({ id }) => id));
  const shifts = plan.shifts.filter(({ memberId }) => matchingIds.has(memberId));
  const pageCount = Math.ceil(matchingMembers.length / PAGE_SIZE);
  const page = Math.min(selectedPage, pageCount);

  if (matchingMembers.length === 0) {
    return (
      <Paper withBorder>
        {searchText ? (
          <NoResults searchText={searchText} />
        ) : (
          <EmptyState
            icon={IoPeople}
            title={t('shifts.emptyTeam.title')}
            description={t('shifts.emptyTeam.description')}
          />
        )}
      </Paper>
    );
  }

  return (
    <>
      {shifts.length === 0 && (
        <Alert color="primary" role="status" p="sm" icon={<IoInformationCircle size={20} />}>
          {t('shifts.emptyWeek')}
        </Alert>
      )}
      <Paper withBorder className={classes.card}>
        <table aria-label={t('shifts.title')} className={classes.grid}>
          <thead>
            <tr>
              <th scope="col">
                <Text size="sm" fw={600}>
                  {t('shifts.memberCount', { count: matchingMembers.length })}
                </Text>
                <Text size="xs" c="dimmed">
                  {formatTotalHours(shifts)}
                </Text>
              </th>
              {plan.dates.map((date) => (
                <th key={date} scope="col" aria-current={date === plan.today ? 'date' : undefined}>
                  <Text size="sm" fw={600}>
                    {formatPlanDate(date, { weekday: 'short', day: 'numeric' })}
                  </Text>
                  <Text size="xs" c="dimmed">
                    {formatTotalHours(shifts.filter((shift) => shift.date === date))}
                  </Text>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {matchingMembers.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((member) => (
              <PlanRow
                key={member.id}
                member={member}
                dates={plan.dates}
                shifts={shifts.filter(({ memberId }) => memberId === member.id)}
                onOpenDraft={onOpenDraft}
              />
            ))}
          </tbody>
        </table>
      </Paper>
      <Pagination
        mx="auto"
        hideWithOnePage
        withControls={false}
        size={44}
        total={pageCount}
        value={page}
        onChange={setSelectedPage}
      />
    </>
  );
}
