import { type ReactElement, useState } from 'react';
import { isFuture } from 'date-fns/isFuture';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../controls/button';
import { FieldError } from '../forms/field-error';
import { Sheet, type SheetControlProps } from '../overlays/sheet';
import { MonthGrid, type MonthGridProps } from './month-grid';
import { TimePicker } from './time-picker';

interface DateTimeFormProps extends Pick<MonthGridProps, 'minDate' | 'maxDate'>, Pick<SheetControlProps, 'onClose'> {
  initialValue: Date;
  mode?: 'date' | 'time' | 'datetime';
  /** Refuses a value that has passed, with an error under the picker. */
  isFutureRequired?: boolean;
  onSelect: (value: Date) => void;
}

function DateTimeForm({
  initialValue,
  mode = 'datetime',
  isFutureRequired,
  onSelect,
  onClose,
  ...dayRange
}: DateTimeFormProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(startOfMinute(initialValue));
  const [refusedValue, setRefusedValue] = useState<Date>();

  function confirmValue(): void {
    if (isFutureRequired && !isFuture(value)) return setRefusedValue(value);
    Keyboard.dismiss();
    onClose();
    onSelect(value);
  }

  return (
    <>
      {mode !== 'time' && <MonthGrid {...dayRange} value={value} onChange={setValue} />}
      {mode !== 'date' && <TimePicker value={value} onChange={setValue} />}
      {value === refusedValue && <FieldError message={t('dateTime.futureTimeRequired')} />}
      <Button label={t('common.done')} onPress={confirmValue} />
    </>
  );
}

/** Picks a day, a time to the minute, or both. It can open on top of another sheet. */
export function DateTimeSheet({
  isOpen,
  title,
  ...formProps
}: DateTimeFormProps & SheetControlProps & { title: string }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <DateTimeForm {...formProps} />
    </Sheet>
  );
}
