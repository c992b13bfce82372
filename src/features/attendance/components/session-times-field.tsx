import { type ReactElement, useState } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useCompanyTimeFormatter } from '@/domains/attendance/hooks/use-company-time-formatter.hook';
import { resolveCheckOutTime } from '@/domains/attendance/session-minutes';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { SessionTimes } from '../hooks/use-correction-form.hook';

const PART_ICONS = { day: 'calendar-outline', checkIn: 'log-in-outline', checkOut: 'log-out-outline' } as const;

type Part = keyof typeof PART_ICONS;

interface SessionTimesFieldProps {
  times: SessionTimes;
  errorMessage: string | undefined;
  onChange: (times: SessionTimes) => void;
}

/** A check-out time that is not after the check-in is on the next day. */
export function SessionTimesField({ times, errorMessage, onChange }: SessionTimesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const formatCompanyTime = useCompanyTimeFormatter();
  const sheet = useSheet();
  const [editedPart, setEditedPart] = useState<Part>('day');
  const checkInAt = new Date(times.checkInAt);
  const checkOutAt = times.checkOutAt === null ? null : new Date(times.checkOutAt);

  function changeTimes(newCheckInAt: Date, checkOutClockTime: Date | null): void {
    onChange({
      checkInAt: newCheckInAt.toISOString(),
      checkOutAt: checkOutClockTime && resolveCheckOutTime(newCheckInAt, checkOutClockTime).toISOString(),
    });
  }

  function describeCheckOut(time: Date): string | undefined {
    const companyTime = formatCompanyTime(time);
    if (isSameDay(checkInAt, time)) return companyTime;
    return [t('attendance.form.nextDay'), companyTime].filter(Boolean).join(' · ');
  }

  function renderRow(part: Part, value: string, subtitle?: string): ReactElement {
    function openPicker(): void {
      setEditedPart(part);
      sheet.openSheet();
    }
    return (
      <ListRow
        icon={PART_ICONS[part]}
        title={t(`attendance.form.${part}`)}
        subtitle={subtitle}
        value={value}
        hasChevron
        onPress={openPicker}
      />
    );
  }

  return (
    <Column gap="sm">
      <Card hasDividers>
        {renderRow('day', formatWeekdayDate(checkInAt))}
        {renderRow('checkIn', formatTime(checkInAt), formatCompanyTime(checkInAt))}
        {checkOutAt && renderRow('checkOut', formatTime(checkOutAt), describeCheckOut(checkOutAt))}
        {checkOutAt && (
          <ListRow
            icon="time-outline"
            title={t('attendance.history.total')}
            trailing={
              <AppText weight="semibold">{formatHoursAndMinutes(differenceInMinutes(checkOutAt, checkInAt))}</AppText>
            }
          />
        )}
      </Card>
      <FieldError message={errorMessage} />
      <DateTimeSheet
        {...sheet.controlProps}
        title={t(`attendance.form.${editedPart}`)}
        mode={editedPart === 'day' ? 'date' : 'time'}
        maxDate={new Date()}
        initialValue={editedPart === 'checkOut' && checkOutAt ? checkOutAt : checkInAt}
        onSelect={(value) =>
          editedPart === 'checkOut' ? changeTimes(checkInAt, value) : changeTimes(value, checkOutAt)
        }
      />
    </Column>
  );
}
