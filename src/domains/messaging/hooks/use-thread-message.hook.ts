import { useEffect, useEffectEvent } from 'react';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import type { SequencedMessage } from '../merge-messages';
import { getAnchorSequence, type ThreadQueryFactory } from '../thread-query';

/** Returns one message of a thread, and fetches it when it is not loaded. */
export function useThreadMessage<TMessage extends SequencedMessage>(
  createQuery: ThreadQueryFactory<TMessage>,
  sequence: number | undefined,
): TMessage | undefined {
  const latestQuery = useQuery(createQuery(), { isEnabled: sequence !== undefined });
  const latestMessages = latestQuery.data?.items ?? [];
  const anchorSequence = getAnchorSequence(latestMessages, sequence);
  const historyPage = useQuery(createQuery(anchorSequence), { isEnabled: anchorSequence !== undefined }).data;
  const message = (historyPage?.items ?? latestMessages).find((candidate) => candidate.sequence === sequence);

  const hasMissedEvent = sequence !== undefined && anchorSequence === undefined && !message;
  const refetchLatestMessages = useEffectEvent(() => void latestQuery.refetch());
  useEffect(() => {
    if (hasMissedEvent) refetchLatestMessages();
  }, [hasMissedEvent, sequence]);

  return message;
}
