import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { getFirstName } from '@/domains/members/first-name';
import { useProfile } from '@/domains/session/session.store';
import type { ParticipantActivity } from '@/infrastructure/api/generated';
import { combineCleanups } from '@/infrastructure/session-service';
import { useIsAppActive } from '@/infrastructure/use-is-app-active.hook';
import { announcePresence, announceTyping, observeParticipants, type ThreadReference } from '../presence.service';

/** Exchanges presence and typing while the thread is on screen. Returns the other people's first names. */
export function useThreadPresence(
  { threadType, threadId }: ThreadReference,
  draftKey: string,
): { viewingNames: string[]; typingNames: string[] } {
  const memberId = useProfile().member.id;
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [viewingParticipants, setViewingParticipants] = useState<ParticipantActivity[]>([]);
  const [typingParticipants, setTypingParticipants] = useState<ParticipantActivity[]>([]);

  useEffect(() => {
    if (!isVisible) return;
    return combineCleanups(
      observeParticipants('presence', threadId, setViewingParticipants),
      observeParticipants('typing', threadId, setTypingParticipants),
      announceTyping({ threadType, threadId }, draftKey),
      announcePresence({ threadType, threadId }),
    );
  }, [isVisible, threadType, threadId, draftKey]);

  function listOtherNames(participants: ParticipantActivity[]): string[] {
    return participants
      .filter(({ participantId }) => participantId !== memberId)
      .map(({ participantName }) => getFirstName(participantName));
  }

  return { viewingNames: listOtherNames(viewingParticipants), typingNames: listOtherNames(typingParticipants) };
}
