import { type ReactElement, useState } from 'react';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import { convertToMinuteOfDay, convertToTime } from '@/components/date-time/minute-of-day';
import { TimePicker } from '@/components/date-time/time-picker';
import { TextField } from '@/components/forms/text-field';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { DURATION_UNITS, type DurationUnit, MINUTES_PER_UNIT, splitMinutes } from '../duration-units';
import { FieldFrame, PickerField } from './field-frame';
import type { FieldProps } from './field-props';

export function DurationInput({
  context: { t },
  field,
  label,
  value,
  errorMessage,
  onChange,
}: FieldProps): ReactElement {
  const initialDuration = typeof value === 'number' ? splitMinutes(value) : undefined;
  const [unit, setUnit] = useState(initialDuration?.unit ?? 'hours');
  const [countText, setCountText] = useState(String(initialDuration?.count ?? ''));

  function changeDuration(nextCountText: string, nextUnit: DurationUnit): void {
    setCountText(nextCountText);
    setUnit(nextUnit);
    onChange(nextCountText === '' ? undefined : Number(nextCountText) * MINUTES_PER_UNIT[nextUnit]);
  }

  return (
    <>
      <TextField
        label={label}
        value={countText}
        hint={field.kind === 'delay' ? t('automations.fields.delayHint') : undefined}
        errorMessage={errorMessage}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={6}
        selectTextOnFocus
        onChangeText={(text) => changeDuration(text.replace(/\D/g, ''), unit)}
      />
      <SegmentedControl
        options={DURATION_UNITS.map((option) => ({ value: option, label: t(`automations.units.${option}`) }))}
        selectedValue={unit}
        onSelect={(selectedUnit) => changeDuration(countText, selectedUnit)}
      />
    </>
  );
}

export function TimeInput(props: FieldProps): ReactElement {
  const { value, onChange } = props;
  return (
    <FieldFrame {...props}>
      <TimePicker
        value={convertToTime(typeof value === 'number' ? value : 0)}
        onChange={(time) => onChange(convertToMinuteOfDay(time))}
      />
    </FieldFrame>
  );
}

export function DateInput(props: FieldProps): ReactElement {
  const { label, value, onChange } = props;
  const { openSheet, controlProps } = useSheet();
  return (
    <>
      <PickerField {...props} icon="calendar-outline" onPress={openSheet} />
      <DateTimeSheet
        {...controlProps}
        title={label}
        mode="date"
        initialValue={typeof value === 'string' ? parseISO(value) : new Date()}
        onSelect={(date) => onChange(formatISO(date, { representation: 'date' }))}
      />
    </>
  );
}
