import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { notificationPrefsQuery } from '@/domains/notifications/notification-queries';
import { listNotificationCategories, type NotificationCategory } from '@/domains/notifications/notification-categories';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import type { Tone } from '@/styles/theme';
import { DigestSection } from '../components/digest-section';
import { PermissionBanner } from '../components/permission-banner';
import { saveNotificationPrefs } from '../notifications.service';

const CATEGORY_ICONS: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  inbox: { icon: 'file-tray', tone: 'primary' },
  chat: { icon: 'chatbubbles', tone: 'teal' },
  calls: { icon: 'call', tone: 'warning' },
  attendance: { icon: 'time', tone: 'success' },
  learning: { icon: 'school', tone: 'success' },
  helpdesk: { icon: 'help-buoy', tone: 'violet' },
  calendar: { icon: 'calendar', tone: 'danger' },
};

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const categories = listNotificationCategories(useProfile().member);
  const query = useQuery(notificationPrefsQuery);

  return (
    <Screen header={<DetailHeader title={t('notifications.title')} />}>
      {query.data && <ConnectionBanner query={query} />}
      <ScrollContent>
        <PermissionBanner isRounded />
        <QueryView
          query={query}
          skeleton={<RowCardSkeleton rowCount={categories.length} />}
          errorTitle={t('notifications.settings.loadError')}
        >
          {(prefs) => (
            <Section title={t('notifications.settings.heading')}>
              <Card hasDividers>
                {categories.map((category) => (
                  <SwitchRow
                    key={category}
                    label={t(`notifications.categories.${category}.title`)}
                    description={t(`notifications.categories.${category}.description`)}
                    leading={<IconTile {...CATEGORY_ICONS[category]} size={34} />}
                    isOn={prefs[category]}
                    onChange={(isOn) => void saveNotificationPrefs({ [category]: isOn }).catch(showErrorToast)}
                  />
                ))}
              </Card>
              <AppText variant="caption" color="textMuted">
                {t('notifications.settings.hint')}
              </AppText>
            </Section>
          )}
        </QueryView>
        {query.data && <DigestSection />}
      </ScrollContent>
    </Screen>
  );
}
