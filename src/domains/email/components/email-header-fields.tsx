import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { type EmailHeaderValues, MAX_SUBJECT_LENGTH } from '../email-headers-form';

/** The subject and Cc fields of the surrounding FormProvider. */
export function EmailHeaderFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<EmailHeaderValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="subject"
        label={t('email.subject')}
        maxLength={MAX_SUBJECT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('cc')}
      />
      <FormTextField
        control={control}
        name="cc"
        label={t('email.cc')}
        hint={t('email.ccHint')}
        // The email keypad of iOS has no comma, so a space separates addresses too.
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
