import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { createChatThreadQuery } from '@/domains/chat/chat-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { addGroupMembers } from '../chat-threads.service';
import { MemberSelector } from '../group/member-selector';

export function AddChatMembersScreen({ route, navigation }: ScreenProps<'AddChatMembers'>): ReactElement {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const query = useQuery(createChatThreadQuery(threadId));
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [isSaving, startSaving] = useTransition();
  const { allowExit } = useDiscardGuard(memberIds.length > 0);

  async function saveMembers(): Promise<void> {
    await addGroupMembers(threadId, memberIds);
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('chat.details.addPeople')} />}
      footer={
        <Button
          label={t('chat.details.addToGroup')}
          isDisabled={memberIds.length === 0}
          isLoading={isSaving}
          onPress={() => startSaving(() => saveMembers().catch(showErrorToast))}
        />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton hasPills={false} />} errorTitle={t('chat.threadLoadError')}>
        {({ members }) => (
          <MemberSelector
            selectedIds={memberIds}
            excludedIds={members.map(({ id }) => id)}
            hint={t('chat.details.historyHint')}
            onChange={setMemberIds}
          />
        )}
      </QueryView>
    </Screen>
  );
}
