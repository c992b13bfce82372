import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import type { TeamAttendanceStatus } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { createTeamCountsQuery, type TeamFilter } from '../attendance-queries';
import { STATUS_TONES } from '../session-appearance';
import { useStyles } from './status-tiles.styles';

const PERMANENT_STATUSES = ['in', 'late', 'absent', 'off'] as const;

interface StatusTilesProps {
  filter: TeamFilter;
  isPastDay: boolean;
  onSelect: (status: TeamFilter['status']) => void;
}

/** The day's counts. A tile filters the list, and a second press clears the filter. */
export function StatusTiles({ filter, isPastDay, onSelect }: StatusTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const counts = useQuery(createTeamCountsQuery(filter)).data?.items;
  const hasMissingCheckOuts = counts?.some(({ status }) => status === 'missing_check_out') ?? false;

  function getLabel(status: TeamAttendanceStatus): string {
    if (status === 'missing_check_out') return t('attendance.team.unclosed');
    return t(`attendance.statuses.${status === 'in' && isPastDay ? 'worked' : status}`);
  }

  function renderTile(status: TeamAttendanceStatus): ReactElement {
    const tone = STATUS_TONES[status];
    const isSelected = status === filter.status;
    const label = getLabel(status);
    const count = counts ? (counts.find((item) => item.status === status)?.count ?? 0) : '–';
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${label}: ${count}`}
        style={[styles.tile, isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] }]}
        onPress={() => {
          playSelectionHaptic();
          onSelect(isSelected ? undefined : status);
        }}
      >
        <AppText variant="metricValue" color={tone} maxFontSizeMultiplier={1.3}>
          {count}
        </AppText>
        <AppText variant="caption" color={isSelected ? tone : 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row gap="xs">
      {PERMANENT_STATUSES.map(renderTile)}
      {(hasMissingCheckOuts || filter.status === 'missing_check_out') && renderTile('missing_check_out')}
    </Row>
  );
}
