import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { IconButton } from '@/components/controls/icon-button';
import { convertToTime } from '@/components/date-time/minute-of-day';
import { AppText } from '@/components/display/app-text';
import { Toggle } from '@/components/forms/toggle';
import { Column, Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { WeeklyInterval } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { MAX_INTERVALS_PER_DAY, suggestInterval } from '../weekly-intervals';
import { IntervalForm } from './interval-form';
import { useStyles } from './weekday-row.styles';

interface WeekdayRowProps {
  weekday: number;
  dayName: string;
  dayIntervals: WeeklyInterval[];
  onChange: (dayIntervals: WeeklyInterval[], isForAllOpenDays?: boolean) => void;
}

export function WeekdayRow({ weekday, dayName, dayIntervals, onChange }: WeekdayRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const [editedInterval, setEditedInterval] = useState<WeeklyInterval>();
  const otherIntervals = dayIntervals.filter((interval) => interval !== editedInterval);
  const isOpen = dayIntervals.length > 0;

  function editInterval(interval: WeeklyInterval | undefined): void {
    setEditedInterval(interval);
    openSheet();
  }

  function submitIntervals(intervals: WeeklyInterval[], isForAllOpenDays?: boolean): void {
    closeSheet();
    // The sheet still takes presses while it animates out.
    if (controlProps.isOpen) onChange(intervals, isForAllOpenDays);
  }

  function formatInterval({ startMinute, endMinute }: WeeklyInterval): string {
    return `${formatTime(convertToTime(startMinute))}–${formatTime(convertToTime(endMinute))}`;
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Toggle label={dayName} isOn={isOpen} onChange={(isOn) => onChange(isOn ? [suggestInterval(weekday)] : [])} />
      <AppText weight="semibold" numberOfLines={1} adjustsFontSizeToFit isFlexible style={styles.name}>
        {dayName}
      </AppText>
      <Column align="flex-end">
        {dayIntervals.map((interval, index) => (
          <Chip
            key={index}
            label={formatInterval(interval)}
            accessibilityLabel={`${dayName}, ${formatInterval(interval)}`}
            onPress={() => editInterval(interval)}
          />
        ))}
      </Column>
      {isOpen ? (
        <IconButton
          icon="add"
          label={t('businessHours.addInterval', { day: dayName })}
          isDisabled={dayIntervals.length >= MAX_INTERVALS_PER_DAY}
          onPress={() => editInterval(undefined)}
        />
      ) : (
        <AppText variant="bodySmall" color="textMuted" style={styles.closed}>
          {t('businessHours.closed')}
        </AppText>
      )}
      <Sheet {...controlProps} title={dayName}>
        <IntervalForm
          initialInterval={editedInterval ?? suggestInterval(weekday, dayIntervals.at(-1))}
          onSubmit={(interval, isForAllOpenDays) => submitIntervals([...otherIntervals, interval], isForAllOpenDays)}
          onRemove={editedInterval && ((): void => submitIntervals(otherIntervals))}
        />
      </Sheet>
    </Row>
  );
}
