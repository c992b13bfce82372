import { useTranslation } from 'react-i18next';
import { membersQuery } from '@/domains/members/members.service';
import { useTags } from '@/domains/tags/use-tags.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import type { ListOptionName, ListOptions } from './list-options';

/** The text of each option's value; empty for an option that is not set. */
export function useOptionLabels(options: ListOptions): Record<ListOptionName, string> {
  const { status, channel, tagId, assigneeId, readState, sort } = options;
  const { t } = useTranslation();
  const [tag] = useTags(tagId ? [tagId] : []);
  const { data: members } = useQuery(membersQuery, { isEnabled: assigneeId !== undefined });
  const assignee = members?.find(({ id }) => id === assigneeId);

  return {
    status: status ? t(`inbox.status.${status}`) : '',
    channel: channel ? t(`inbox.channels.${channel}`) : '',
    tagId: tagId ? (tag?.name ?? t('triage.filters.tag')) : '',
    assigneeId: assigneeId ? (assignee?.name ?? t('triage.filters.assignee')) : '',
    readState: readState ? t('triage.filters.unread') : '',
    sort: sort ? t('triage.filters.longestWaiting') : '',
  };
}
