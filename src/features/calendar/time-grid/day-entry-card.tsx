import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { CalendarEntry } from '../calendar-entries';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { CARD_HIT_SLOP, useStyles } from './entry-card.styles';
import { MAX_GRID_FONT_SCALE } from './grid-metrics';

interface DayEntryCardProps {
  entry: CalendarEntry;
  day: Date;
  lineCount: number;
}

export function DayEntryCard({ entry, day, lineCount }: DayEntryCardProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${entry.tone}Tint`];
  const { details, accessibilityLabel, openEntry } = useEntryDisplay(entry, day);
  const hasDetails = lineCount > 1;
  const textProps = { color: entry.tone, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={CARD_HIT_SLOP}
      onPress={openEntry}
      style={[styles.card, !hasDetails && styles.singleLine, { backgroundColor }]}
    >
      <Row gap="xs">
        {entry.kind === 'follow_up' && <Icon name="alarm" size={15} color={entry.tone} />}
        <AppText
          {...textProps}
          variant="bodySmall"
          weight="semibold"
          numberOfLines={hasDetails ? lineCount - 1 : 1}
          style={styles.title}
        >
          {entry.name}
        </AppText>
      </Row>
      {hasDetails && (
        <AppText {...textProps} variant="caption" numberOfLines={1} style={styles.details}>
          {details}
        </AppText>
      )}
    </Touchable>
  );
}
