import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useOutletContext } from 'react-router';
import { v4 as createUuid } from 'uuid';
import { switchCompany } from '../../api/session.ts';
import { signUpStatusQuery } from '../../api/sign-up-status.query.ts';
import { CardPage } from '../../components/card-page.tsx';
import { CompanyFields } from '../../components/company-fields.tsx';
import { type BrowserSession, createCompany } from '../../generated/index.ts';
import { CardForm } from './card-form.tsx';
import { FooterLink, SignOutLink } from './footer-links.tsx';
import { buildNewCompanyValues, createNewCompanyRules } from './form-rules.ts';

export function NewCompanyPage(): ReactElement {
  const { t } = useTranslation();
  const { email, companies } = useOutletContext<BrowserSession>();
  const { data: signUpStatus } = useQuery(signUpStatusQuery);
  const [companyId] = useState(() => createUuid());
  const form = useForm({ initialValues: buildNewCompanyValues(), validate: createNewCompanyRules() });
  const mutation = useMutation({
    mutationFn: async () => {
      const { adminName, ...settings } = form.values;
      await createCompany({ body: { id: companyId, adminName, settings } });
      await switchCompany(companyId);
    },
  });
  if (mutation.isSuccess) return <Navigate to="/" replace />;

  const footer = companies.length > 0 ? <FooterLink to="/" label={t('common.cancel')} /> : <SignOutLink />;
  if (signUpStatus?.isOpen === false) {
    return <CardPage title={t('auth.signUp.closed')} description={t('errors.sign_up_closed')} footer={footer} />;
  }

  return (
    <CardPage
      title={t('shell.createCompany')}
      description={t('auth.newCompany.description', { email })}
      footer={footer}
    >
      <CardForm
        submitLabel={t('auth.newCompany.submit')}
        mutation={mutation}
        onSubmit={form.onSubmit(() => mutation.mutate())}
      >
        <TextInput autoComplete="name" label={t('auth.yourName')} {...form.getInputProps('adminName')} />
        <CompanyFields timeZone={form.values.timeZone} getInputProps={form.getInputProps} />
      </CardForm>
    </CardPage>
  );
}
