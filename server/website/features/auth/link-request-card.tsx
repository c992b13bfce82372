import { Button, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { CardPage } from '../../components/card-page.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { requestPasswordReset, requestSignUp } from '../../generated/index.ts';
import { zCredentials } from '../../generated/zod.gen.ts';
import { getLanguage } from '../../i18n/i18n.ts';
import { CardForm } from './card-form.tsx';
import { SignInLink } from './footer-links.tsx';

const LINK_REQUESTS = { signUp: requestSignUp, forgotPassword: requestPasswordReset };

/** Asks for an email address, and has the server send a link to it. */
export function LinkRequestCard({ purpose }: { purpose: keyof typeof LINK_REQUESTS }): ReactElement {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const form = useForm({
    initialValues: { email: searchParams.get('email') ?? '' },
    validate: { email: createFieldValidator(zCredentials.shape.email, t('common.emailInvalid')) },
  });
  const mutation = useMutation({
    mutationFn: (email: string) => LINK_REQUESTS[purpose]({ body: { email, language: getLanguage() } }),
  });

  if (mutation.isSuccess) {
    return (
      <CardPage
        title={t('auth.checkEmail')}
        description={t(`auth.${purpose}.sent`, { email: mutation.variables })}
        footer={<SignInLink />}
      >
        <Button variant="light" h={48} onClick={mutation.reset}>
          {t('auth.requestAgain')}
        </Button>
      </CardPage>
    );
  }

  return (
    <CardPage title={t(`auth.${purpose}.title`)} description={t(`auth.${purpose}.description`)} footer={<SignInLink />}>
      <CardForm
        submitLabel={t('auth.sendLink')}
        mutation={mutation}
        onSubmit={form.onSubmit(({ email }) => mutation.mutate(email))}
      >
        <TextInput type="email" autoComplete="username" label={t('auth.email')} {...form.getInputProps('email')} />
      </CardForm>
    </CardPage>
  );
}
