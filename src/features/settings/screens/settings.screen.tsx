import type { ReactElement } from 'react';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ProfileCard } from '@/domains/session/components/profile-card';
import { useProfile } from '@/domains/session/session.store';
import { LanguageRow } from '../components/language-row';
import { NotificationsRow } from '../components/notifications-row';
import { SignOutRow } from '../components/sign-out-row';
import { ThemeRow } from '../components/theme-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();

  return (
    <Screen header={<DetailHeader title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileCard subtitle={member.email} />
        <Section title={t('settings.preferences')}>
          <Card hasDividers>
            <NotificationsRow />
            <LanguageRow />
            <ThemeRow />
          </Card>
        </Section>
        <Section title={t('settings.account')}>
          <Card hasDividers>
            <SignOutRow />
          </Card>
        </Section>
        <AppText variant="caption" color="textMuted" isCentered>
          Kontor {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
