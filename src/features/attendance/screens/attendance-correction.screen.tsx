import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FormTextField } from '@/components/forms/form-text-field';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { hasRole } from '@/domains/members/member-roles';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import { SessionTimesField } from '../components/session-times-field';
import { useCorrectionForm } from '../hooks/use-correction-form.hook';

export function AttendanceCorrectionScreen({ route }: ScreenProps<'AttendanceCorrection'>): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { form, submitForm } = useCorrectionForm(route.params);
  const isApprovalNeeded = route.params.memberId === member.id && !hasRole(member, 'admin');
  const submitLabel = isApprovalNeeded ? t('shiftCard.sendForApproval') : t('common.save');

  return (
    <Screen
      background="surface"
      header={
        <DetailHeader title={route.params.session ? t('attendance.form.editTitle') : t('attendance.form.addTitle')} />
      }
      footer={<Button label={submitLabel} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <Controller
          control={form.control}
          name="times"
          render={({ field, fieldState }) => (
            <SessionTimesField times={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={form.control}
          name="reason"
          label={t('attendance.form.reason')}
          hint={isApprovalNeeded ? t('attendance.form.requestHint') : t('attendance.form.editHint')}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
