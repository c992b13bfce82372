import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import type { BusinessHours, WeeklyInterval } from '@/infrastructure/api/generated';
import { formatTimeZoneCity } from '@/infrastructure/i18n/time-zones';
import { replaceDayIntervals, WEEKDAYS } from '../weekly-intervals';
import { WeekdayRow } from './weekday-row';

interface WeeklyHoursSectionProps {
  hours: BusinessHours;
  errorMessage: string | undefined;
  onChange: (changes: Partial<BusinessHours>) => void;
}

export function WeeklyHoursSection({ hours, errorMessage, onChange }: WeeklyHoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isAlwaysOpen, intervals, timeZone } = hours;

  function changeDay(weekday: number, dayIntervals: WeeklyInterval[], isForAllOpenDays?: boolean): void {
    const openWeekdays = [...new Set(intervals.map((interval) => interval.weekday))];
    onChange({ intervals: replaceDayIntervals(intervals, isForAllOpenDays ? openWeekdays : [weekday], dayIntervals) });
  }

  return (
    <Section title={t('businessHours.openingHours')}>
      <Card hasDividers>
        <SwitchRow
          label={t('businessHours.alwaysOpen')}
          isOn={isAlwaysOpen}
          onChange={(isOn) => onChange({ isAlwaysOpen: isOn })}
        />
        {!isAlwaysOpen &&
          WEEKDAYS.map(({ weekday, name }) => (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              dayName={t(`businessHours.weekdays.${name}`)}
              dayIntervals={intervals.filter((interval) => interval.weekday === weekday)}
              onChange={(dayIntervals, isForAllOpenDays) => changeDay(weekday, dayIntervals, isForAllOpenDays)}
            />
          ))}
      </Card>
      <FieldError message={errorMessage} />
      <AppText variant="caption" color="textMuted">
        {t('businessHours.timeZoneHint', { city: formatTimeZoneCity(timeZone) })}
      </AppText>
    </Section>
  );
}
