import { Anchor, PasswordInput, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';
import { sessionQuery, signIn } from '../../api/session.ts';
import { signUpStatusQuery } from '../../api/sign-up-status.query.ts';
import { CardPage } from '../../components/card-page.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { zCredentials } from '../../generated/zod.gen.ts';
import { CardForm } from './card-form.tsx';
import { FooterLink } from './footer-links.tsx';
import { useReturnPath } from './use-return-path.hook.ts';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const returnPath = useReturnPath();
  const { data: session } = useQuery(sessionQuery);
  const { data: signUpStatus } = useQuery(signUpStatusQuery);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: {
      email: createFieldValidator(zCredentials.shape.email, t('common.emailInvalid')),
      password: isNotEmpty(t('auth.passwordMissing')),
    },
  });
  const mutation = useMutation({ mutationFn: signIn });
  if (session) return <Navigate to={returnPath} replace />;

  const signUpPrompt = (
    <>
      {t('auth.signIn.noAccount')} <FooterLink to="/sign-up" label={t('auth.signUp.title')} />
    </>
  );

  return (
    <CardPage
      title={t('auth.signIn.title')}
      description={t('auth.signIn.description')}
      footer={signUpStatus?.isOpen !== false && signUpPrompt}
    >
      <CardForm
        submitLabel={t('auth.signIn.title')}
        mutation={mutation}
        onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      >
        <TextInput type="email" autoComplete="username" label={t('auth.email')} {...form.getInputProps('email')} />
        <PasswordInput autoComplete="current-password" label={t('auth.password')} {...form.getInputProps('password')} />
        <Anchor component={Link} to="/forgot-password" size="sm" fw={600} ml="auto" py="sm" my={-12}>
          {t('auth.forgotPassword.link')}
        </Anchor>
      </CardForm>
    </CardPage>
  );
}
