import { Checkbox, Group, Switch, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPlanDate } from './plan-format.ts';
import type { ShiftForm } from './use-shift-form.hook.ts';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function formatWeekday(weekday: number): string {
  // 1 January 2023 was a Sunday.
  return formatPlanDate(`2023-01-0${weekday + 1}`, { weekday: 'short' });
}

export function RepetitionFields({ form }: { form: ShiftForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Switch label={t('shifts.form.repeat')} {...form.getInputProps('isRepeating', { type: 'checkbox' })} />
      {form.values.isRepeating && (
        <>
          <Checkbox.Group label={t('shifts.form.weekdays')} {...form.getInputProps('weekdays')}>
            <Group gap={0}>
              {WEEKDAYS_FROM_MONDAY.map((weekday) => (
                <Checkbox key={weekday} w={86} py={10} value={String(weekday)} label={formatWeekday(weekday)} />
              ))}
            </Group>
          </Checkbox.Group>
          <TextInput
            type="date"
            label={t('shifts.form.untilDate')}
            min={form.values.date}
            {...form.getInputProps('untilDate')}
          />
        </>
      )}
    </>
  );
}
