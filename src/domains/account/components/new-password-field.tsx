import type { ReactElement } from 'react';
import { type FieldValues, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { Column, Row } from '@/components/layout/stack';
import { MIN_PASSWORD_LENGTH } from '../new-password';

/** Shows the length rule under the field, and ticks it once it is met. */
export function NewPasswordField<TValues extends FieldValues>(props: FormTextFieldProps<TValues>): ReactElement {
  const { t } = useTranslation();
  const { control, name } = props;
  const password: string = useWatch({ control, name });
  const hasError = name in useFormState({ control, name }).errors;
  const isLongEnough = password.length >= MIN_PASSWORD_LENGTH;

  return (
    <Column gap="sm">
      <FormTextField {...props} icon="lock-closed-outline" isPassword autoComplete="new-password" returnKeyType="go" />
      {!hasError && (
        <Row gap="xs">
          <Icon
            name={isLongEnough ? 'checkmark-circle' : 'ellipse-outline'}
            size={16}
            color={isLongEnough ? 'success' : 'textMuted'}
          />
          <AppText variant="bodySmall" color="textMuted" isFlexible>
            {t('account.passwordRule', { minLength: MIN_PASSWORD_LENGTH })}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
