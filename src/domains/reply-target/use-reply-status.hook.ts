import { useTranslation } from 'react-i18next';
import { getReplyTarget, type ReplyTarget } from '@/infrastructure/api/generated';
import { zReplyTarget } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { getReplyStatus, type ReplyStatus } from './reply-target';

const replyTargetQuery: Query<ReplyTarget> = {
  key: 'reply-target',
  dependsOn: [{ resource: 'business_hours' }],
  fetchData: () => getReplyTarget(),
  persistSchema: zReplyTarget,
};

/** Ages on screen. Returns null for a conversation that awaits no reply, and until the target has loaded. */
export function useReplyStatus(waitingSince: string | null): ReplyStatus | null {
  const { t } = useTranslation();
  const target = useQuery(replyTargetQuery).data;
  const now = useCurrentTime();
  return target && waitingSince !== null ? getReplyStatus(target, waitingSince, now, t) : null;
}
