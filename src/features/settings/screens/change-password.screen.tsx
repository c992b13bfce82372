import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { FormTextField } from '@/components/forms/form-text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { showToast } from '@/components/overlays/toast.store';
import { ForgotPasswordLink } from '@/domains/account/components/forgot-password-link';
import { NewPasswordField } from '@/domains/account/components/new-password-field';
import { createNewPasswordSchema } from '@/domains/account/new-password';
import { createSubmitHandler } from '@/domains/account/submit-handler';
import type { ScreenProps } from '@/domains/routes/route-params';
import { changePassword, type PasswordChange } from '@/infrastructure/api/generated';
import { parseRequestError } from '@/infrastructure/api/request-error';
import { playFailureHaptic } from '@/infrastructure/haptics';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('auth.missingPassword')),
        newPassword: createNewPasswordSchema(),
      }),
    ),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function savePassword(body: PasswordChange): Promise<void> {
    try {
      await changePassword({ body });
    } catch (error) {
      if (parseRequestError(error).code !== 'invalid_credentials') throw error;
      playFailureHaptic();
      return form.setError('currentPassword', { message: t('account.incorrectPassword') }, { shouldFocus: true });
    }
    showToast({ message: t('settings.password.changed') });
    allowExit();
    navigation.goBack();
  }

  const submitForm = createSubmitHandler(form, savePassword);

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('settings.password.title')} />}
      footer={
        <Button label={t('settings.password.submit')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <AppText color="textMuted">{t('settings.password.explanation')}</AppText>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          labelAction={<ForgotPasswordLink />}
          icon="key-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('settings.password.new')}
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
