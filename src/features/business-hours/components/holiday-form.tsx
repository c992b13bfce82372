import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { MonthGrid } from '@/components/date-time/month-grid';
import { FieldError } from '@/components/forms/field-error';
import { FormTextField } from '@/components/forms/form-text-field';
import type { Holiday } from '@/infrastructure/api/generated';
import { zHoliday } from '@/infrastructure/api/generated/zod.gen';

interface HolidayFormProps {
  holidays: Holiday[];
  onSubmit: (holiday: Holiday) => void;
}

function formatIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

export function HolidayForm({ holidays, onSubmit }: HolidayFormProps): ReactElement {
  const { t } = useTranslation();
  const takenDates = holidays.map(({ date }) => date);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: '', date: formatIsoDate(new Date()) },
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('businessHours.holidayNameRequired')),
        date: z.string().refine((date) => !takenDates.includes(date), t('businessHours.holidayDateTaken')),
      }),
    ),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('businessHours.holidayName')}
        placeholder={t('businessHours.holidayNameExample')}
        maxLength={zHoliday.shape.name.maxLength ?? undefined}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <MonthGrid value={parseISO(field.value)} onChange={(day) => field.onChange(formatIsoDate(day))} />
        )}
      />
      <FieldError message={formState.errors.date?.message} />
      <Button label={t('common.done')} onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}
