import { useEffect, useState } from 'react';
import { getFirstName } from '@/domains/members/first-name';
import { useProfile } from '@/domains/session/session.store';
import type { ParticipantActivity } from '@/infrastructure/api/generated';
import { type ActivityName, observeParticipants } from '../presence.service';

/** The first names of the other people who are viewing, or typing in, the thread. */
export function useParticipantNames(activityName: ActivityName, threadId: string, isEnabled = true): string[] {
  const memberId = useProfile().member.id;
  const [participants, setParticipants] = useState<ParticipantActivity[]>([]);

  useEffect(
    () => (isEnabled ? observeParticipants(activityName, threadId, setParticipants) : undefined),
    [activityName, threadId, isEnabled],
  );

  return participants
    .filter(({ participantId }) => participantId !== memberId)
    .map(({ participantName }) => getFirstName(participantName));
}
