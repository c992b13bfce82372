import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { TabScrollContent } from '@/components/layout/tab-scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { ProfileCard } from '@/domains/session/components/profile-card';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import { SwitchCompanyRow } from '../components/switch-company-row';
import { TileGrid } from '../components/tile-grid';
import { MANAGE_TILES, WORK_TILES } from '../more-tiles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, company, companies } = useProfile();
  const hasInbox = useHasRole('agent');
  const openSettings = (): void => navigation.navigate('Settings');

  return (
    <Screen header={<TabHeader title={t('more.title')} />}>
      <TabScrollContent>
        <ProfileCard subtitle={`${t(`members.roles.${member.role}`)} · ${company.name}`} onPress={openSettings} />
        <TileGrid title={t('more.work')} tiles={WORK_TILES} />
        <TileGrid title={t('more.manage')} tiles={MANAGE_TILES} />
        <Card hasDividers>
          {hasInbox && (
            <ListRow
              icon="chatbox-ellipses-outline"
              title={t('cannedResponses.title')}
              hasChevron
              onPress={() => navigation.navigate('CannedResponses')}
            />
          )}
          {companies.length > 1 && <SwitchCompanyRow />}
          <ListRow icon="settings-outline" title={t('settings.title')} hasChevron onPress={openSettings} />
        </Card>
      </TabScrollContent>
    </Screen>
  );
}
