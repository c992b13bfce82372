import { defineSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { WEBCHAT_NAMESPACE } from '../webchat/webchat.events.ts';
import {
  agentTypingSchema,
  participantActivitySchema,
  participantPresenceSchema,
  type ThreadReference,
} from './presence.schemas.ts';

export const presenceEvent = defineSocketEvent('presence', participantPresenceSchema);
export const typingEvent = defineSocketEvent('typing', participantActivitySchema);
export const agentTypingEvent = defineSocketEvent('typing', agentTypingSchema, WEBCHAT_NAMESPACE);

/** The sockets that have the thread on screen. */
export function getThreadRoom({ threadType, threadId }: ThreadReference): string {
  return `thread:${threadType}:${threadId}`;
}
