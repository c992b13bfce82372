import { useTranslation } from 'react-i18next';
import { useOnlineMemberIds } from '@/domains/members/use-online-members.hook';
import { useProfile } from '@/domains/session/session.store';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';

/** "Online" for a direct thread, and "6 members · 4 online" for a group. Null while that is unknown. */
export function useThreadSubtitle({ peer, members }: ChatThreadDetail): string | null {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const onlineMemberIds = useOnlineMemberIds();

  if (peer) {
    if (!peer.isActive) return t('chat.inactive');
    if (onlineMemberIds.length === 0) return null;
    return t(onlineMemberIds.includes(peer.id) ? 'chat.online' : 'chat.offline');
  }
  if (members.length === 0) return null;
  const memberCountText = t('chat.memberCount', { count: members.length });
  const onlineCount = members.filter(({ id }) => id !== currentMemberId && onlineMemberIds.includes(id)).length;
  return onlineCount > 0 ? `${memberCountText} · ${t('chat.onlineCount', { count: onlineCount })}` : memberCountText;
}
