import { useEffect, useState } from 'preact/hooks';
import type { LiveThread } from './use-thread.hook.ts';

const HIGHLIGHT_DURATION_MS = 2000;

/** The sequence to scroll to and highlight, and its setter. Older pages load until they contain it. */
export function useQuoteTarget(thread: LiveThread): [number | null, (sequence: number) => void] {
  const { messages, olderPageCursor, loadPage } = thread;
  const [targetSequence, setTargetSequence] = useState<number | null>(null);
  const isTargetLoaded = messages.some(({ sequence }) => sequence === targetSequence);

  useEffect(() => {
    if (targetSequence !== null && !isTargetLoaded && olderPageCursor) void loadPage(olderPageCursor);
  }, [targetSequence, isTargetLoaded, olderPageCursor, loadPage]);

  useEffect(() => {
    if (!isTargetLoaded) return;
    const highlightTimer = setTimeout(() => setTargetSequence(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(highlightTimer);
  }, [targetSequence, isTargetLoaded]);

  return [targetSequence, setTargetSequence];
}
