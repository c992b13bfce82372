import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { MutationState } from '../../components/confirmation-dialog.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { createShifts, type PlannedShift, type ShiftValues, updateShift } from '../../generated/index.ts';
import { zErrorResponse } from '../../generated/zod.gen.ts';
import { addWeeksToDate, formatPlanDate } from './plan-format.ts';

const DEFAULT_REPEAT_WEEKS = 4;
const MAX_REPEAT_WEEKS = 52;

/** With `id`, a stored shift. Without it, the initial values of a new one. */
export type ShiftDraft = Partial<PlannedShift> & { date: string };

interface FormValues extends ShiftValues {
  isRepeating: boolean;
  /** '0' is Sunday. */
  weekdays: string[];
  untilDate: string;
}

export type ShiftForm = UseFormReturnType<FormValues>;

function findOverlapDate(error: unknown): string | undefined {
  const response = zErrorResponse.safeParse(error).data;
  return response?.code === 'shift_overlap' ? String(response.details?.date) : undefined;
}

export function useShiftForm(
  draft: ShiftDraft,
  onSaved: () => void,
): { form: ShiftForm; mutation: MutationState; saveShift: () => void } {
  const { t } = useTranslation();
  const [newId] = useState(() => createUuid());
  const { memberId = '', date, startTime = '09:00', endTime = '17:00' } = draft;
  const requireValue = isNotEmpty(t('common.required'));

  function validateUntilDate(untilDate: string, values: FormValues): string | null {
    if (!values.isRepeating || values.date === '') return null;
    const isInRange = untilDate >= values.date && untilDate <= addWeeksToDate(values.date, MAX_REPEAT_WEEKS);
    return isInRange ? null : t('shifts.form.untilDateInvalid');
  }

  const form = useForm<FormValues>({
    initialValues: {
      memberId,
      date,
      startTime,
      endTime,
      isRepeating: false,
      weekdays: [String(new Date(date).getUTCDay())],
      untilDate: addWeeksToDate(date, DEFAULT_REPEAT_WEEKS),
    },
    validate: {
      memberId: requireValue,
      date: requireValue,
      startTime: requireValue,
      endTime: requireValue,
      weekdays: (weekdays, { isRepeating }) =>
        isRepeating && weekdays.length === 0 ? t('shifts.form.weekdayRequired') : null,
      untilDate: validateUntilDate,
    },
  });

  /** Returns the text that confirms the change. */
  async function sendRequest(): Promise<string> {
    const { isRepeating, weekdays, untilDate, ...values } = form.values;
    if (draft.id !== undefined) {
      await updateShift({ path: { shiftId: draft.id }, body: values });
      return t('common.saved');
    }
    const repetition = isRepeating ? { weekdays: weekdays.map(Number), untilDate } : undefined;
    const { data } = await createShifts({ body: { ...values, id: newId, repetition } });
    return t('shifts.added', { count: data.shiftCount });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (message) => {
      showSuccessToast(message);
      onSaved();
    },
    onError: (requestError) => {
      const overlapDate = findOverlapDate(requestError);
      if (overlapDate) form.setFieldError('date', t('shifts.form.overlap', { date: formatPlanDate(overlapDate) }));
    },
  });
  return { form, mutation: { isPending, error: findOverlapDate(error) ? null : error }, saveShift: () => mutate() };
}
