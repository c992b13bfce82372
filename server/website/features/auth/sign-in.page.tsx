import { PasswordInput, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { sessionQuery, setSession } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { type Credentials, logInBrowser } from '../../generated/index.ts';
import { zCredentials } from '../../generated/zod.gen.ts';
import { CardForm } from './card-form.tsx';
import { useReturnPath } from './use-return-path.hook.ts';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const returnPath = useReturnPath();
  const { data: session } = useQuery(sessionQuery);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: {
      email: createFieldValidator(zCredentials.shape.email, t('auth.emailInvalid')),
      password: isNotEmpty(t('auth.passwordMissing')),
    },
  });
  const mutation = useMutation({
    mutationFn: async (body: Credentials) => setSession((await logInBrowser({ body })).data),
  });
  if (session) return <Navigate to={returnPath} replace />;

  return (
    <CardPage title={t('auth.signIn.title')} description={t('auth.signIn.description')}>
      <CardForm
        submitLabel={t('auth.signIn.title')}
        mutation={mutation}
        onSubmit={form.onSubmit((values) => mutation.mutate(values))}
      >
        <TextInput type="email" autoComplete="username" label={t('auth.email')} {...form.getInputProps('email')} />
        <PasswordInput autoComplete="current-password" label={t('auth.password')} {...form.getInputProps('password')} />
      </CardForm>
    </CardPage>
  );
}
