import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/forms/field-error';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { formatReminder, getDefaultReminder, listReminderOptions } from '../event-reminders';
import { type EventFormValues, getMovedEnd } from './event-form-values';
import { TimeRow } from './time-row';

const MARK_AS_DIRTY = { shouldDirty: true };
const NO_REMINDER = 'none';

/** The fields that depend on each other: all day, start, end and reminder. */
export function ScheduleFields({ form }: { form: UseFormReturn<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = form;
  const [isAllDay, start, end, reminderMinutes] = useWatch({
    control,
    name: ['isAllDay', 'start', 'end', 'reminderMinutes'],
  });
  const { errors } = useFormState({ control, name: 'end' });
  const reminderSheet = useSheet();

  function changeAllDay(isOn: boolean): void {
    setValue('isAllDay', isOn, MARK_AS_DIRTY);
    if (reminderMinutes !== null) setValue('reminderMinutes', getDefaultReminder(isOn), MARK_AS_DIRTY);
    void trigger('end');
  }

  function changeEnd(newEnd: Date): void {
    setValue('end', newEnd, { ...MARK_AS_DIRTY, shouldValidate: true });
  }

  function changeStart(newStart: Date): void {
    setValue('start', newStart, MARK_AS_DIRTY);
    changeEnd(getMovedEnd({ start, end, isAllDay }, newStart));
  }

  return (
    <Column gap="sm">
      <Card hasDividers>
        <SwitchRow label={t('calendar.allDay')} isOn={isAllDay} onChange={changeAllDay} />
        <TimeRow label={t('calendar.form.start')} value={start} hasTime={!isAllDay} onChange={changeStart} />
        <TimeRow label={t('calendar.form.end')} value={end} hasTime={!isAllDay} minDate={start} onChange={changeEnd} />
        <ListRow
          title={t('calendar.form.reminder')}
          value={formatReminder(reminderMinutes, isAllDay)}
          hasChevron
          onPress={reminderSheet.openSheet}
        />
      </Card>
      <FieldError message={errors.end?.message} />
      <OptionSheet
        {...reminderSheet.controlProps}
        title={t('calendar.form.reminder')}
        options={listReminderOptions(isAllDay).map((minutes) => ({
          value: String(minutes ?? NO_REMINDER),
          label: formatReminder(minutes, isAllDay),
        }))}
        selectedValue={String(reminderMinutes ?? NO_REMINDER)}
        onSelect={(value) => setValue('reminderMinutes', value === NO_REMINDER ? null : Number(value), MARK_AS_DIRTY)}
      />
    </Column>
  );
}
