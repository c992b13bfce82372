import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { zProfileChanges } from '@/infrastructure/api/generated/zod.gen';

export function NameField<TValues extends FieldValues>(
  props: Omit<FormTextFieldProps<TValues>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('account.name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={zProfileChanges.shape.name.unwrap().maxLength ?? undefined}
    />
  );
}
