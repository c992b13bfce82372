import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { createChatThreadQuery } from '@/domains/chat/chat-queries';
import { ThreadAvatar } from '@/domains/chat/components/thread-avatar';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { saveMutedState } from '../chat-threads.service';
import { GroupMembers } from '../group/group-members';
import { LeaveButton } from '../group/leave-button';
import { RenameRow } from '../group/rename-row';
import { useThreadSubtitle } from '../use-thread-subtitle.hook';

function ThreadProfile({ thread }: { thread: ChatThreadDetail }): ReactElement {
  const subtitle = useThreadSubtitle(thread);
  return (
    <Column gap="sm" align="center">
      <ThreadAvatar thread={thread} size={72} />
      <Column>
        <AppText variant="title" isCentered>
          {getThreadTitle(thread)}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" isCentered>
          {subtitle}
        </AppText>
      </Column>
    </Column>
  );
}

export function ChatDetailsScreen({ route, navigation }: ScreenProps<'ChatDetails'>): ReactElement {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const query = useQuery(createChatThreadQuery(threadId));
  const isGroup = query.data?.kind === 'group';

  return (
    <Screen header={<DetailHeader title={t(isGroup ? 'chat.details.groupTitle' : 'chat.details.title')} />}>
      {query.data && <ConnectionBanner query={query} />}
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<RowCardSkeleton rowCount={5} />} errorTitle={t('chat.threadLoadError')}>
          {(thread) => (
            <>
              <ThreadProfile thread={thread} />
              <Card hasDividers>
                <SwitchRow
                  label={t('chat.details.mute')}
                  description={t('chat.details.muteHint')}
                  leading={<IconTile icon="notifications-off" tone="warning" size={36} />}
                  isOn={thread.isMuted}
                  onChange={(isMuted) => void saveMutedState(threadId, isMuted).catch(showErrorToast)}
                />
                <ListRow
                  title={t('chat.files.title')}
                  leading={<IconTile icon="images" tone="teal" size={36} />}
                  hasChevron
                  onPress={() => navigation.navigate('ChatFiles', { threadId })}
                />
                {isGroup && <RenameRow group={thread} />}
              </Card>
              {isGroup && <GroupMembers group={thread} />}
              {isGroup && <LeaveButton group={thread} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
