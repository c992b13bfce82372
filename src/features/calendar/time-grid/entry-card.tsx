import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { spacing } from '@/styles/tokens';
import type { CalendarEntry } from '../calendar-entries';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { useStyles } from './entry-card.styles';
import { MAX_GRID_FONT_SCALE } from './grid-metrics';

interface EntryCardProps {
  entry: CalendarEntry;
  day: Date;
  lineCount: number;
  /** For a column of the week view, which has room for the name only. */
  isNarrow: boolean;
}

export function EntryCard({ entry, day, lineCount, isNarrow }: EntryCardProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${entry.tone}Tint`];
  const { title, details, accessibilityLabel, openEntry } = useEntryDisplay(entry, day);
  const hasDetails = !isNarrow && lineCount > 1;
  const textProps = { color: entry.tone, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      onPress={openEntry}
      style={[styles.card, isNarrow && styles.narrowCard, lineCount === 1 && styles.singleLine, { backgroundColor }]}
    >
      {isNarrow ? (
        // One word a line: wrapping would break the longer words in the middle.
        entry.name.split(' ', lineCount + 1).map((word, index) => (
          <AppText
            key={index}
            {...textProps}
            weight="semibold"
            numberOfLines={1}
            ellipsizeMode="clip"
            style={styles.narrowTitle}
          >
            {word}
          </AppText>
        ))
      ) : (
        <AppText {...textProps} variant="bodySmall" weight="semibold" numberOfLines={hasDetails ? lineCount - 1 : 1}>
          {title}
        </AppText>
      )}
      {hasDetails && (
        <AppText {...textProps} variant="caption" numberOfLines={1}>
          {details}
        </AppText>
      )}
    </Touchable>
  );
}
