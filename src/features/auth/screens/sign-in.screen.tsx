import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FormTextField } from '@/components/forms/form-text-field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { CurrentPasswordField } from '@/domains/account/components/current-password-field';
import { AuthHeading } from '../components/auth-heading';
import { SignInNotice } from '../components/sign-in-notice';
import { SignUpLink } from '../components/sign-up-link';
import { useSignInForm } from '../hooks/use-sign-in-form.hook';
import { useStyles } from './auth-screens.styles';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { form, noticeCode, submitForm } = useSignInForm();

  return (
    <Screen background="surface">
      <ScrollContent>
        <Column gap="xl" style={[styles.content, styles.contentWithoutHeader]}>
          <AuthHeading title={t('auth.title')} subtitle={t('auth.subtitle')} />
          <Column gap="lg">
            <FormTextField
              control={form.control}
              name="email"
              label={t('auth.email')}
              icon="mail-outline"
              inputMode="email"
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
            {noticeCode && <SignInNotice code={noticeCode} onRetry={submitForm} />}
            <Button label={t('auth.submit')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
          </Column>
        </Column>
        <SignUpLink />
      </ScrollContent>
    </Screen>
  );
}
