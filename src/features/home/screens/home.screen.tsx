import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Row } from '@/components/layout/stack';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { conversationCountsQuery } from '@/domains/conversations/conversation-queries';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import { ticketCountsQuery } from '@/domains/tickets/tickets.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { NotificationBell } from '../components/notification-bell';
import { PrioritySection } from '../components/priority-section';
import { UnreadTile } from '../components/unread-tile';
import { homeQuery } from '../home.service';

function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  if (time.getHours() < 12) return 'morning';
  return time.getHours() < 19 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, company } = useProfile();
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  const hasInbox = useHasRole('agent');
  const query = useQuery(homeQuery);
  const countsQuery = useQuery(conversationCountsQuery, { isEnabled: hasInbox });
  const helpdeskQuery = useQuery(ticketCountsQuery);
  const greeting = t(`home.greetings.${getDayPeriod(now)}`, { name: getFirstName(member.name) });
  const overline = `${company.name} · ${formatWeekdayDate(now)}`;

  return (
    <Screen header={<TabHeader overline={overline} title={greeting} actions={<NotificationBell />} />}>
      {query.data && <ConnectionBanner query={query} />}
      <ScrollContent
        onRefresh={() => Promise.all([query.refetch(), helpdeskQuery.refetch(), hasInbox && countsQuery.refetch()])}
      >
        <Row align="stretch">
          {hasInbox && (
            <UnreadTile
              icon="file-tray"
              tone="primary"
              label={t('inbox.title')}
              count={countsQuery.data?.unread}
              onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
            />
          )}
          <UnreadTile
            icon="help-buoy"
            tone="violet"
            label={t('helpdesk.title')}
            count={helpdeskQuery.data?.unread}
            onPress={() => navigation.navigate('Tabs', { screen: 'Helpdesk' })}
          />
        </Row>
        <QueryView query={query} skeleton={<RowCardSkeleton rowCount={3} />} errorTitle={t('home.loadError')}>
          {(home) => <PrioritySection items={home.priorityItems} now={now} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
