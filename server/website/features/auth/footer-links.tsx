import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { signOut } from '../../api/session.ts';
import { showErrorToast } from '../../components/toasts.ts';

export function FooterLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Anchor component={Link} to={to} fw={600} py="sm">
      {label}
    </Anchor>
  );
}

export function SignInLink(): ReactElement {
  const { t } = useTranslation();
  return <FooterLink to="/sign-in" label={t('auth.backToSignIn')} />;
}

export function SignOutLink(): ReactElement {
  const { t } = useTranslation();

  return (
    <Anchor component="button" fw={600} onClick={() => void signOut().catch(showErrorToast)}>
      {t('shell.signOut')}
    </Anchor>
  );
}
