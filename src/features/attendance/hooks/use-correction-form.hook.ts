import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { setHours } from 'date-fns/setHours';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import { randomUUID } from 'expo-crypto';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast } from '@/components/overlays/toast.store';
import { type CorrectionTarget, submitCorrection } from '@/domains/attendance/corrections.service';
import { getDefaultCheckOutTime, isSessionRunning } from '@/domains/attendance/session-minutes';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AttendanceSession } from '@/infrastructure/api/generated';
import { zNewAttendanceCorrection } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';

const DEFAULT_CHECK_IN_HOUR = 9;
const TIME_ERROR_CODES = ['attendance_overlap', 'correction_time_in_future', 'invalid_input'];

const reasonSchema = zNewAttendanceCorrection.shape.reason;
const formSchema = z.object({
  times: zNewAttendanceCorrection.pick({ checkInAt: true, checkOutAt: true }),
  reason: z.string().trim().pipe(reasonSchema),
});

type FormValues = z.infer<typeof formSchema>;
export type SessionTimes = FormValues['times'];

function getInitialTimes(session: AttendanceSession | undefined): SessionTimes {
  const checkInAt = session?.checkInAt ?? setHours(startOfYesterday(), DEFAULT_CHECK_IN_HOUR).toISOString();
  if (session && isSessionRunning(session)) return { checkInAt, checkOutAt: null };
  return { checkInAt, checkOutAt: session?.checkOutAt ?? getDefaultCheckOutTime(checkInAt).toISOString() };
}

export function useCorrectionForm({ memberId, session }: CorrectionTarget): {
  form: UseFormReturn<FormValues>;
  submitForm: () => void;
} {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(randomUUID);
  const form = useForm<FormValues>({
    defaultValues: { times: getInitialTimes(session), reason: '' },
    resolver: zodResolver(formSchema, {
      error: ({ code }) =>
        code === 'too_big'
          ? t('attendance.form.reasonTooLong', { maxLength: Number(reasonSchema.maxLength) })
          : t('attendance.form.reasonRequired'),
    }),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function saveCorrection({ times, reason }: FormValues): Promise<void> {
    try {
      await submitCorrection({ ...times, id, memberId, sessionId: session?.id ?? null, reason });
      allowExit();
      navigation.goBack();
    } catch (error) {
      if (!TIME_ERROR_CODES.includes(parseRequestError(error).code)) return showErrorToast(error);
      form.setError('times', { message: getErrorText(error) });
    }
  }

  return { form, submitForm: () => void form.handleSubmit(saveCorrection)() };
}
