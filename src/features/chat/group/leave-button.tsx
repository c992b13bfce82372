import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast } from '@/components/overlays/toast.store';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { removeGroupMember } from '../chat-threads.service';

export function LeaveButton({ group }: { group: ChatThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentMemberId = useProfile().member.id;
  const [isLeaving, startLeaving] = useTransition();

  async function leaveGroup(): Promise<void> {
    await removeGroupMember(group.id, currentMemberId);
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
  }

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.leaving.title', { name: getThreadTitle(group) }),
      message: t(group.members.length === 1 ? 'chat.leaving.lastMemberMessage' : 'chat.leaving.message'),
      confirmLabel: t('chat.leaving.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) startLeaving(() => leaveGroup().catch(showErrorToast));
  }

  return (
    <Button
      variant="destructive"
      icon="exit-outline"
      label={t('chat.details.leave')}
      isLoading={isLeaving}
      onPress={() => void confirmLeaving()}
    />
  );
}
