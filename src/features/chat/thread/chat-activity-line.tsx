import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityLine } from '@/components/display/activity-line';
import type { IconName } from '@/components/display/icon';
import { getFirstName } from '@/domains/members/first-name';
import { membersQuery } from '@/domains/members/members.service';
import type { ChatActivity, ChatMessage } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

const MAX_NAMED_MEMBER_COUNT = 4;

const ACTIVITY_ICONS: Record<ChatActivity['type'], IconName> = {
  created: 'people-outline',
  renamed: 'pencil-outline',
  added: 'person-add-outline',
  removed: 'person-remove-outline',
  left: 'exit-outline',
};

interface ChatActivityLineProps {
  message: ChatMessage;
  activity: ChatActivity;
}

export const ChatActivityLine = memo(function ChatActivityLine({
  message,
  activity: { type, name = '', memberIds = [] },
}: ChatActivityLineProps): ReactElement {
  const { t } = useTranslation();
  const { data: companyMembers = [] } = useQuery(membersQuery, { isEnabled: memberIds.length > 0 });
  const memberNames = companyMembers.filter(({ id }) => memberIds.includes(id)).map((member) => member.name);
  const canNameMembers = memberNames.length === memberIds.length && memberIds.length <= MAX_NAMED_MEMBER_COUNT;
  const members = canNameMembers ? memberNames.join(', ') : t('chat.memberCount', { count: memberIds.length });

  const text = t(`chat.activity.${type}`, { actor: getFirstName(message.authorName ?? ''), name, members });
  return <ActivityLine icon={ACTIVITY_ICONS[type]} text={text} occurredAt={message.createdAt} />;
});
