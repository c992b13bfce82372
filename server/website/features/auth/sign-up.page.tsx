import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signUpStatusQuery } from '../../api/sign-up-status.query.ts';
import { CardPage } from '../../components/card-page.tsx';
import { SignInLink } from './footer-links.tsx';
import { LinkRequestCard } from './link-request-card.tsx';

export function SignUpPage(): ReactElement {
  const { t } = useTranslation();
  const { data: signUpStatus } = useQuery(signUpStatusQuery);

  if (signUpStatus?.isOpen === false) {
    return (
      <CardPage title={t('auth.signUp.closed')} description={t('errors.sign_up_closed')} footer={<SignInLink />} />
    );
  }
  return <LinkRequestCard purpose="signUp" />;
}
