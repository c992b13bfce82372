import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import type { SignInNoticeCode } from '../hooks/use-sign-in-form.hook';

export function SignInNotice({ code, onRetry }: { code: SignInNoticeCode; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (code === 'no_company')
    return <Banner isRounded icon="business-outline" tone="warning" message={t('auth.noCompany')} />;

  const retryAction = code === 'network_error' ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return (
    <Banner isRounded icon="alert-circle-outline" tone="danger" message={t(`errors.${code}`)} action={retryAction} />
  );
}
