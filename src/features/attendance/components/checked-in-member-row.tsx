import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Avatar } from '@/components/display/avatar';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { getDirectThread } from '@/domains/chat/chat-targets';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Member, Team } from '@/infrastructure/api/generated';

export function CheckedInMemberRow({ member, teams }: { member: Member; teams: Team[] }): ReactElement {
  const { id, name, role, teamIds } = member;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const teamNames = teams.filter((team) => teamIds.includes(team.id)).map((team) => team.name);

  async function openDirectChat(): Promise<void> {
    navigation.navigate('ChatThread', { threadId: (await getDirectThread(id)).id });
  }

  return (
    <ListRow
      leading={<Avatar id={id} name={name} size={40} />}
      title={name}
      subtitle={teamNames.join(', ') || t(`members.roles.${role}`)}
      trailing={
        <IconButton
          variant="tinted"
          icon="chatbubble-outline"
          label={t('chat.details.message', { name })}
          onPress={() => void openDirectChat().catch(showErrorToast)}
        />
      }
    />
  );
}
