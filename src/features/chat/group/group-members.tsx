import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { GroupMemberRow } from './group-member-row';

const PAGE_SIZE = 30;

export function GroupMembers({ group }: { group: ChatThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const addAction = {
    label: t('chat.details.addPeople'),
    onPress: (): void => navigation.navigate('AddChatMembers', { threadId: group.id }),
  };

  return (
    <Section title={t('chat.details.members')} action={addAction}>
      <Card hasDividers>
        {group.members.slice(0, visibleCount).map((member) => (
          <GroupMemberRow key={member.id} group={group} member={member} />
        ))}
        {group.members.length > visibleCount && (
          <ListRow
            icon="chevron-down"
            title={t('chat.details.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}
