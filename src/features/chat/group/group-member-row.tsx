import type { ComponentProps, ReactElement } from 'react';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/display/icon';
import { ListRow } from '@/components/lists/list-row';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { getDirectThread } from '@/domains/chat/chat-targets';
import { MemberAvatar } from '@/domains/chat/components/member-avatar';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import type { ChatThreadDetail, ChatThreadMember } from '@/infrastructure/api/generated';
import { removeGroupMember } from '../chat-threads.service';

export function GroupMemberRow({ group, member }: { group: ChatThreadDetail; member: ChatThreadMember }): ReactElement {
  const { id, name, isActive } = member;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet, controlProps } = useSheet();
  const currentMemberId = useProfile().member.id;
  const canRemove = useHasRole('manager') || group.createdBy === currentMemberId;

  const options: ComponentProps<typeof OptionSheet<'message' | 'remove'>>['options'] = [];
  if (isActive) {
    options.push({
      value: 'message',
      icon: 'chatbubble-outline',
      label: t('chat.details.message', { name: getFirstName(name) }),
    });
  }
  if (canRemove) {
    options.push({
      value: 'remove',
      icon: 'person-remove-outline',
      label: t('chat.details.remove'),
      isDestructive: true,
    });
  }
  const hasMenu = id !== currentMemberId && options.length > 0;
  const creatorLabel = id === group.createdBy ? t('chat.details.creator') : undefined;

  async function openDirectChat(): Promise<void> {
    navigation.dispatch(StackActions.push('ChatThread', { threadId: (await getDirectThread(id)).id }));
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.removal.title', { name }),
      message: t('chat.removal.message'),
      confirmLabel: t('chat.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeGroupMember(group.id, id);
  }

  return (
    <>
      <ListRow
        title={id === currentMemberId ? t('members.currentMember', { name }) : name}
        subtitle={isActive ? creatorLabel : t('chat.inactive')}
        leading={<MemberAvatar id={id} name={name} size={36} />}
        trailing={hasMenu && <Icon name="ellipsis-horizontal" size={18} />}
        onPress={hasMenu ? openSheet : undefined}
      />
      <OptionSheet
        {...controlProps}
        title={name}
        options={options}
        onSelect={(action) => void (action === 'message' ? openDirectChat() : removeMember()).catch(showErrorToast)}
      />
    </>
  );
}
