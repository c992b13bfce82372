import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import type { ScreenProps } from '@/domains/routes/route-params';
import { CompanyList } from '@/domains/session/components/company-list';
import { AuthHeading } from '../components/auth-heading';
import { completeSignIn, discardPendingLogin, usePendingLoginStore } from '../sign-in.service';
import { useStyles } from './auth-screens.styles';

export function CompanyPickerScreen({ navigation }: ScreenProps<'CompanyPicker'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { login } = usePendingLoginStore();

  useEffect(() => navigation.addListener('beforeRemove', discardPendingLogin), [navigation]);

  return (
    <Screen background="surface" header={<DetailHeader />}>
      <ScrollContent>
        <Column gap="xl" style={styles.content}>
          <AuthHeading title={t('auth.companyPicker.title')} subtitle={t('auth.companyPicker.subtitle')} />
          {login && (
            <CompanyList companies={login.companies} onSelect={(companyId) => completeSignIn(login, companyId)} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
