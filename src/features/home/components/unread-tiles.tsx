import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { UnreadCounts } from '@/infrastructure/api/generated';
import { UnreadTile } from './unread-tile';

export function UnreadTiles({ counts }: { counts: UnreadCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Row align="stretch">
      {counts.inbox !== null && (
        <UnreadTile
          icon="file-tray"
          tone="primary"
          label={t('inbox.title')}
          count={counts.inbox}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
        />
      )}
      <UnreadTile
        icon="chatbubbles"
        tone="teal"
        label={t('chat.title')}
        count={counts.chat}
        onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
      />
      <UnreadTile
        icon="help-buoy"
        tone="violet"
        label={t('helpdesk.title')}
        count={counts.helpdesk}
        onPress={() => navigation.navigate('Tabs', { screen: 'Helpdesk' })}
      />
    </Row>
  );
}
