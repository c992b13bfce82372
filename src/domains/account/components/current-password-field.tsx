import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { ForgotPasswordLink } from './forgot-password-link';

export function CurrentPasswordField<TValues extends FieldValues>(
  props: Omit<FormTextFieldProps<TValues>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.password')}
      labelAction={<ForgotPasswordLink />}
      icon="lock-closed-outline"
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
    />
  );
}
