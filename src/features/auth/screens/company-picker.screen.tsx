import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { CompanyList } from '@/domains/session/components/company-list';
import { AuthHeading } from '../components/auth-heading';
import { completeSignIn, usePendingLoginStore } from '../sign-in.service';

export function CompanyPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { login } = usePendingLoginStore();

  return (
    <Screen background="surface" header={<DetailHeader />}>
      <ScrollContent>
        <AuthHeading title={t('auth.companyPicker.title')} subtitle={t('auth.companyPicker.subtitle')} />
        {login && (
          <CompanyList companies={login.companies} onSelect={(companyId) => completeSignIn(login, companyId)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
