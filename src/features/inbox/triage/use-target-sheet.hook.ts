import { useState } from 'react';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ActionTarget } from './conversation-changes';

/** A sheet of actions on `target`. It covers the end of the thread, so `lastSeenSequence` is fixed when it opens. */
export function useTargetSheet(target: ActionTarget): ReturnType<typeof useSheet> & { target: ActionTarget } {
  const sheet = useSheet();
  const [lastSeenSequence, setLastSeenSequence] = useState(0);

  function openSheet(): void {
    setLastSeenSequence(target.lastSeenSequence);
    sheet.openSheet();
  }

  return { ...sheet, openSheet, target: { ...target, lastSeenSequence } };
}
