import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import type { ChatMessage, ChatThreadMember } from '@/infrastructure/api/generated';
import { getReadState } from './read-state';

interface MemberSectionProps {
  title: string;
  members: (ChatThreadMember & { emoji?: string })[];
}

function MemberSection({ title, members }: MemberSectionProps): ReactElement | null {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <Card hasDividers>
        {members.map(({ id, name, emoji }) => (
          <ListRow
            key={id}
            title={name}
            isCompact
            leading={<Avatar id={id} name={name} size={28} />}
            trailing={emoji !== undefined && <AppText variant="title">{emoji}</AppText>}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Who reacted to a group's message, who has read it, and who has not. */
export function MessageReceipts({
  message,
  members,
}: {
  message: ChatMessage;
  members: ChatThreadMember[];
}): ReactElement {
  const { t } = useTranslation();
  const { readBy, unreadBy } = getReadState(message, members);
  const reactingMembers = message.reactions.flatMap(({ memberId, emoji }) =>
    members.filter(({ id }) => id === memberId).map((member) => ({ ...member, emoji })),
  );
  return (
    <>
      <MemberSection title={t('chat.receipts.reactions')} members={reactingMembers} />
      <MemberSection title={t('chat.receipts.readBy')} members={readBy} />
      <MemberSection title={t('chat.receipts.unreadBy')} members={unreadBy} />
      {readBy.length + unreadBy.length === 0 && <AppText color="textMuted">{t('chat.receipts.noRecipients')}</AppText>}
    </>
  );
}
