import { ActionIcon, Button, Group, Select, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { teamsQuery } from '../../api/directory.queries.ts';
import { SearchField } from '../../components/search-field.tsx';
import type { ShiftPlan, Team } from '../../generated/index.ts';
import { addWeeksToDate, formatDateRange } from './plan-format.ts';

const ALL_TEAMS = 'all';

export interface PlanFilter {
  /** A day of the week to show. Without it, the company's current week. */
  date?: string;
  team?: Team;
  searchText: string;
}

interface PlanToolbarProps {
  plan: ShiftPlan;
  filter: PlanFilter;
  onChange: (filter: PlanFilter) => void;
}

export function PlanToolbar({ plan, filter, onChange }: PlanToolbarProps): ReactElement {
  const { t } = useTranslation();
  const teams = useQuery(teamsQuery).data ?? [];

  function stepWeek(direction: 1 | -1): void {
    onChange({ ...filter, date: addWeeksToDate(filter.date ?? plan.today, direction) });
  }

  return (
    <Group gap="sm">
      <Group gap="xs" mr="auto">
        <ActionIcon variant="default" size={44} aria-label={t('shifts.previousWeek')} onClick={() => stepWeek(-1)}>
          <IoChevronBack size={18} />
        </ActionIcon>
        <ActionIcon variant="default" size={44} aria-label={t('shifts.nextWeek')} onClick={() => stepWeek(1)}>
          <IoChevronForward size={18} />
        </ActionIcon>
        <Title order={2} size="h4" px={4} aria-live="polite">
          {formatDateRange(plan.fromDate, plan.toDate)}
        </Title>
        {!plan.dates.includes(plan.today) && (
          <Button variant="subtle" px="xs" onClick={() => onChange({ ...filter, date: undefined })}>
            {t('shifts.currentWeek')}
          </Button>
        )}
      </Group>
      <Select
        aria-label={t('shifts.team')}
        w={{ base: '100%', xs: 200 }}
        data={[
          { value: ALL_TEAMS, label: t('shifts.allTeams') },
          ...teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filter.team?.id ?? ALL_TEAMS}
        onChange={(teamId) => onChange({ ...filter, team: teams.find(({ id }) => id === teamId) })}
      />
      <SearchField
        label={t('shifts.search')}
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
    </Group>
  );
}
