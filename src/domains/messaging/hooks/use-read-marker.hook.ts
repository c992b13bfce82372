import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { useIsAppActive } from '@/infrastructure/use-is-app-active.hook';
import { useVisibleCalls } from '@/domains/calls/use-visible-calls.hook';

interface ReadMarkerOptions {
  /** The newest message on screen that has no gap before it. */
  displayedSequence: number;
  lastReadSequence: number;
  markRead: (sequence: number) => Promise<unknown>;
}

/** Marks a thread as read, but only while the member can see it. */
export function useReadMarker({ displayedSequence, lastReadSequence, markRead }: ReadMarkerOptions): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { isFullScreen: isCallOnScreen } = useVisibleCalls();
  const isVisible = isFocused && isAppActive && !isCallOnScreen;
  const shouldMarkRead = isVisible && isOnline && displayedSequence > lastReadSequence;

  // A failure needs no message: the thread stays unread, and the next visit marks it.
  const sendReadState = useEffectEvent((sequence: number) => void markRead(sequence).catch(() => undefined));

  useEffect(() => {
    if (shouldMarkRead) sendReadState(displayedSequence);
  }, [shouldMarkRead, displayedSequence]);
}
