import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout/stack';
import type { TeamAttendanceStatus } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createTeamCountsQuery, type TeamFilter } from '../attendance-queries';
import { STATUS_TONES } from '../session-appearance';
import { StatusTile } from './status-tile';

const ALWAYS_VISIBLE_STATUSES = ['in', 'late', 'absent', 'off'] as const;

interface StatusTilesProps {
  filter: TeamFilter;
  isPastDay: boolean;
  onSelect: (status: TeamFilter['status']) => void;
}

/** The day's counts. A tile filters the list, and a second press clears the filter. */
export function StatusTiles({ filter, isPastDay, onSelect }: StatusTilesProps): ReactElement {
  const { t } = useTranslation();
  const counts = useQuery(createTeamCountsQuery(filter)).data?.items;
  const hasMissingCheckOuts = counts?.some(({ status }) => status === 'missing_check_out') ?? false;

  function renderTile(status: TeamAttendanceStatus): ReactElement {
    const isSelected = status === filter.status;
    return (
      <StatusTile
        key={status}
        label={t(`attendance.statuses.${status === 'in' && isPastDay ? 'worked' : status}`)}
        count={counts && (counts.find((item) => item.status === status)?.count ?? 0)}
        tone={STATUS_TONES[status]}
        isSelected={isSelected}
        isWide={status === 'missing_check_out'}
        onPress={() => onSelect(isSelected ? undefined : status)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row>{ALWAYS_VISIBLE_STATUSES.map(renderTile)}</Row>
      {(hasMissingCheckOuts || filter.status === 'missing_check_out') && renderTile('missing_check_out')}
    </Column>
  );
}
