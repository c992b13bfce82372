import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { createTeamCountsQuery, type TeamFilter } from '../attendance-queries';
import { STATUS_TONES } from '../session-appearance';
import { useStyles } from './status-tiles.styles';

const TILE_STATUSES = ['in', 'late', 'absent', 'off'] as const;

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

  function renderTile(status: (typeof TILE_STATUSES)[number]): ReactElement {
    const tone = STATUS_TONES[status];
    const isSelected = status === filter.status;
    const label = t(`attendance.statuses.${status === 'in' && isPastDay ? 'worked' : status}`);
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

  return <Row>{TILE_STATUSES.map(renderTile)}</Row>;
}
