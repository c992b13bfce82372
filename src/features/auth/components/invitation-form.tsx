import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { CurrentPasswordField } from '@/domains/account/components/current-password-field';
import { NameField } from '@/domains/account/components/name-field';
import { NewPasswordField } from '@/domains/account/components/new-password-field';
import { createNewPasswordSchema } from '@/domains/account/new-password';
import { getPasswordErrorText } from '@/domains/account/password-error';
import { createSubmitHandler } from '@/domains/account/submit-handler';
import type { InvitationPreview } from '@/infrastructure/api/generated';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { type InvitationValues, joinCompany } from '../invitation.service';

export function InvitationForm({ token, invitation }: { token: string; invitation: InvitationPreview }): ReactElement {
  const { t } = useTranslation();
  const { email, hasAccount } = invitation;
  const passwordSchema = hasAccount ? z.string().min(1, t('auth.missingPassword')) : createNewPasswordSchema();
  const form = useForm({
    defaultValues: { name: invitation.name ?? '', password: '' },
    resolver: zodResolver(z.object({ name: z.string().trim(), password: passwordSchema })),
  });

  async function submitValues(values: InvitationValues): Promise<void> {
    try {
      await joinCompany(token, values);
    } catch (error) {
      playFailureHaptic();
      form.setError('password', { message: getPasswordErrorText(error) });
    }
  }

  const submitForm = createSubmitHandler(form, submitValues);

  return (
    <Column gap="lg">
      <NameField
        control={form.control}
        name="name"
        placeholder={t('auth.invitation.optional')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {hasAccount ? (
        <CurrentPasswordField
          control={form.control}
          name="password"
          hint={t('auth.invitation.existingAccount')}
          onSubmitEditing={submitForm}
        />
      ) : (
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth.invitation.choosePassword')}
          onSubmitEditing={submitForm}
        />
      )}
      <Button label={t('auth.invitation.submit')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      <AppText variant="bodySmall" color="textMuted" isCentered>
        {t('auth.invitation.emailHint', { email })}
      </AppText>
    </Column>
  );
}
