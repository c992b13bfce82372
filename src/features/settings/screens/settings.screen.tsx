import type { ReactElement } from 'react';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { ProfileCard } from '@/domains/session/components/profile-card';
import { LanguageRow } from '../components/language-row';
import { NotificationsRow } from '../components/notifications-row';
import { SecuritySection } from '../components/security-section';
import { SignOutRow } from '../components/sign-out-row';
import { ThemeRow } from '../components/theme-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen header={<DetailHeader title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileCard subtitle={t('settings.profile.title')} onPress={() => navigation.navigate('Profile')} />
        <Section title={t('settings.preferences')}>
          <Card hasDividers>
            <NotificationsRow />
            <LanguageRow />
            <ThemeRow />
          </Card>
        </Section>
        <SecuritySection />
        <Section title={t('settings.account')}>
          <Card hasDividers>
            <ListRow
              title={t('settings.deletion.title')}
              leading={<IconTile icon="trash" tone="neutral" size={30} />}
              hasChevron
              onPress={() => navigation.navigate('DataDeletion')}
            />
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
