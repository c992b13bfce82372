import { useEffect, useState } from 'preact/hooks';
import { markRepliesRead } from '../generated/index.ts';
import type { LiveThread } from './use-thread.hook.ts';

function useIsPageVisible(): boolean {
  const [isVisible, setIsVisible] = useState(!document.hidden);
  useEffect(() => {
    const updateVisibility = (): void => setIsVisible(!document.hidden);
    document.addEventListener('visibilitychange', updateVisibility);
    return () => document.removeEventListener('visibilitychange', updateVisibility);
  }, []);
  return isVisible;
}

/** Reports replies as read while the panel is visible, and returns the number of unread ones. */
export function useReadState(token: string, { messages }: LiveThread, isOpen: boolean): number {
  const isVisible = useIsPageVisible() && isOpen;
  const [reportedSequence, setReportedSequence] = useState(0);
  const unreadReplies = messages.filter(
    ({ direction, readAt, sequence }) => direction === 'out' && readAt === null && sequence > reportedSequence,
  );
  const lastUnreadSequence = unreadReplies.at(-1)?.sequence;

  useEffect(() => {
    if (!isVisible || lastUnreadSequence === undefined) return;
    markRepliesRead({ auth: token, body: { lastReadSequence: lastUnreadSequence } }).then(
      () => setReportedSequence((current) => Math.max(current, lastUnreadSequence)),
      // The next change of `messages`, such as the refetch after a reconnect, repeats a failed request.
      () => undefined,
    );
  }, [token, isVisible, lastUnreadSequence, messages]);

  return unreadReplies.length;
}
