import { Divider, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { signIn } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { CompanyFields } from '../../components/company-fields.tsx';
import { completeSignUp, previewSignUp } from '../../generated/index.ts';
import { getLanguage } from '../../i18n/i18n.ts';
import { CardForm } from './card-form.tsx';
import { SignInLink } from './footer-links.tsx';
import { buildNewCompanyValues, createNewCompanyRules, validateNewPassword } from './form-rules.ts';
import { LinkPreviewLoader } from './link-preview-loader.tsx';
import { NewPasswordField } from './new-password-field.tsx';

function SignUpForm({ token, email }: { token: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { ...buildNewCompanyValues(), password: '' },
    validate: { ...createNewCompanyRules(), password: validateNewPassword },
  });
  const mutation = useMutation({
    mutationFn: async () => {
      const { password, adminName, ...settings } = form.values;
      const company = { id: createUuid(), adminName, settings };
      await completeSignUp({ body: { token, password, company, language: getLanguage() } });
      await signIn({ email, password });
    },
  });
  if (mutation.isSuccess) return <Navigate to="/" replace />;

  return (
    <CardPage
      title={t('auth.newCompany.firstTitle')}
      description={t('auth.newCompany.description', { email })}
      footer={<SignInLink />}
    >
      <CardForm
        submitLabel={t('auth.newCompany.submit')}
        mutation={mutation}
        onSubmit={form.onSubmit(() => mutation.mutate())}
      >
        <TextInput autoComplete="name" label={t('auth.yourName')} {...form.getInputProps('adminName')} />
        <NewPasswordField email={email} {...form.getInputProps('password')} />
        <Divider />
        <CompanyFields timeZone={form.values.timeZone} getInputProps={form.getInputProps} />
      </CardForm>
    </CardPage>
  );
}

export function SignUpCompletionPage(): ReactElement {
  return (
    <LinkPreviewLoader fetchPreview={(body) => previewSignUp({ body })} renewalPath="/sign-up">
      {(token, { email }) => <SignUpForm token={token} email={email} />}
    </LinkPreviewLoader>
  );
}
