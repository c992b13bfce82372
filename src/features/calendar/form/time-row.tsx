import type { ReactElement } from 'react';
import { isThisYear } from 'date-fns/isThisYear';
import { Chip } from '@/components/controls/chip';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './time-row.styles';

interface TimeRowProps {
  label: string;
  value: Date;
  hasTime: boolean;
  minDate?: Date;
  onChange: (value: Date) => void;
}

export function TimeRow({ label, value, hasTime, minDate, onChange }: TimeRowProps): ReactElement {
  const styles = useStyles();
  const { formatFullDate, formatTime, formatWeekdayDate } = useFormatters();
  const dateSheet = useSheet();
  const timeSheet = useSheet();
  const date = isThisYear(value) ? formatWeekdayDate(value) : formatFullDate(value);
  const time = formatTime(value);
  const pickerProps = { title: label, initialValue: value, onSelect: onChange };

  return (
    <>
      <Row style={styles.row}>
        <AppText weight="semibold" style={styles.label}>
          {label}
        </AppText>
        <Row>
          <Chip label={date} accessibilityLabel={`${label}, ${date}`} onPress={dateSheet.openSheet} />
          {hasTime && <Chip label={time} accessibilityLabel={`${label}, ${time}`} onPress={timeSheet.openSheet} />}
        </Row>
      </Row>
      <DateTimeSheet {...dateSheet.controlProps} {...pickerProps} mode="date" minDate={minDate} />
      <DateTimeSheet {...timeSheet.controlProps} {...pickerProps} mode="time" />
    </>
  );
}
