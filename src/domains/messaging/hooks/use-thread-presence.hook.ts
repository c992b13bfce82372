import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { combineCleanups } from '@/infrastructure/session-service';
import { useIsAppActive } from '@/infrastructure/use-is-app-active.hook';
import { announcePresence, announceTyping, type ThreadReference } from '../presence.service';
import { useParticipantNames } from './use-participant-names.hook';

/** Exchanges presence and typing while the thread is on screen. Returns the other people's first names. */
export function useThreadPresence(
  { threadType, threadId }: ThreadReference,
  draftKey: string,
): { viewingNames: string[]; typingNames: string[] } {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const viewingNames = useParticipantNames('presence', threadId, isVisible);
  const typingNames = useParticipantNames('typing', threadId, isVisible);

  useEffect(() => {
    if (!isVisible) return;
    const stopAnnouncingTyping = announceTyping({ threadType, threadId }, draftKey);
    // A chat does not show who is viewing it.
    if (threadType === 'chat') return stopAnnouncingTyping;
    return combineCleanups(stopAnnouncingTyping, announcePresence({ threadType, threadId }));
  }, [isVisible, threadType, threadId, draftKey]);

  return { viewingNames, typingNames };
}
