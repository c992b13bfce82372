import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { useStyles } from './status-tile.styles';

interface StatusTileProps {
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
  tone: Tone;
  isSelected: boolean;
  /** Puts the count and the label on one line, for a label that is too long to share a row with other tiles. */
  isWide: boolean;
  onPress: () => void;
}

export function StatusTile({ label, count, tone, isSelected, isWide, onPress }: StatusTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const countText = count ?? '–';
  const selectedStyle = isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${countText}`}
      style={[styles.tile, isWide ? styles.wideTile : styles.narrowTile, selectedStyle]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <AppText variant={isWide ? 'title' : 'metricValue'} color={tone} maxFontSizeMultiplier={1.3}>
        {countText}
      </AppText>
      <AppText
        variant={isWide ? 'bodySmall' : 'caption'}
        weight="medium"
        color={isSelected ? tone : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}
