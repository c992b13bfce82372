import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { CalendarEntry } from '../calendar-entries';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { CARD_HIT_SLOP, useStyles } from './entry-card.styles';
import { MAX_GRID_FONT_SCALE } from './grid-metrics';

interface WeekEntryCardProps {
  entry: CalendarEntry;
  day: Date;
  lineCount: number;
  /** Above 0, the card includes further entries, and a press opens their day. */
  mergedCount?: number;
  onOpenDay: (day: Date) => void;
}

export function WeekEntryCard({ entry, day, lineCount, mergedCount = 0, onOpenDay }: WeekEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${entry.tone}Tint`];
  const { accessibilityLabel: label, openEntry } = useEntryDisplay(entry, day);
  const isMerged = mergedCount > 0;
  const textProps = { weight: 'semibold', maxFontSizeMultiplier: MAX_GRID_FONT_SCALE, style: styles.weekText } as const;

  return (
    <>
      <Touchable
        aria-label={isMerged ? t('calendar.mergedEntries', { label, mergedCount }) : label}
        hitSlop={CARD_HIT_SLOP}
        onPress={isMerged ? () => onOpenDay(day) : openEntry}
        style={[styles.card, styles.weekCard, { backgroundColor }]}
      >
        {/* One word a line: wrapping would break the longer words in the middle. */}
        {entry.name.split(/\s+/, lineCount).map((word, index) => (
          <AppText key={index} {...textProps} color={entry.tone} numberOfLines={1} ellipsizeMode="clip">
            {word}
          </AppText>
        ))}
      </Touchable>
      {isMerged && (
        <View aria-hidden style={styles.mergedBadge}>
          <AppText {...textProps} color="onFill">{`+${mergedCount}`}</AppText>
        </View>
      )}
    </>
  );
}
