import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { signIn } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { previewPasswordReset, resetPassword } from '../../generated/index.ts';
import { CardForm } from './card-form.tsx';
import { SignInLink } from './footer-links.tsx';
import { validateNewPassword } from './form-rules.ts';
import { LinkPreviewLoader } from './link-preview-loader.tsx';
import { NewPasswordField } from './new-password-field.tsx';

function ResetPasswordForm({ token, email }: { token: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { password: '' }, validate: { password: validateNewPassword } });
  const mutation = useMutation({
    mutationFn: async (password: string) => {
      await resetPassword({ body: { token, password } });
      showSuccessToast(t('auth.resetPassword.success'));
      await signIn({ email, password });
    },
  });
  if (mutation.isSuccess) return <Navigate to="/" replace />;

  return (
    <CardPage
      title={t('auth.forgotPassword.title')}
      description={t('auth.resetPassword.description', { email })}
      footer={<SignInLink />}
    >
      <CardForm
        submitLabel={t('auth.resetPassword.submit')}
        mutation={mutation}
        onSubmit={form.onSubmit(({ password }) => mutation.mutate(password))}
      >
        <NewPasswordField email={email} {...form.getInputProps('password')} />
      </CardForm>
    </CardPage>
  );
}

export function ResetPasswordPage(): ReactElement {
  return (
    <LinkPreviewLoader fetchPreview={(body) => previewPasswordReset({ body })} renewalPath="/forgot-password">
      {(token, { email }) => <ResetPasswordForm token={token} email={email} />}
    </LinkPreviewLoader>
  );
}
