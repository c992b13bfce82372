import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { TabScrollContent } from '@/components/layout/tab-scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { getFirstName } from '@/domains/members/first-name';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { HomeContent } from '../components/home-content';
import { HomeSkeleton } from '../components/home-skeleton';
import { NotificationBell } from '../components/notification-bell';
import { homeQuery } from '../home.service';

function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = time.getHours();
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, company } = useProfile();
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  const query = useQuery(homeQuery);
  const greeting = t(`home.greetings.${getDayPeriod(now)}`, { name: getFirstName(member.name) });
  const overline = `${company.name} · ${formatWeekdayDate(now)}`;
  const bell = <NotificationBell unreadCount={query.data?.unreadCounts.notifications ?? 0} />;

  return (
    <Screen header={<TabHeader overline={overline} title={greeting} actions={bell} />}>
      {query.data && <ConnectionBanner query={query} />}
      <TabScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<HomeSkeleton />} errorTitle={t('home.loadError')}>
          {(home) => <HomeContent home={home} now={now} />}
        </QueryView>
      </TabScrollContent>
    </Screen>
  );
}
