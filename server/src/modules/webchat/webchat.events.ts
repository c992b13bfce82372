import type { Context } from '../../infrastructure/context.ts';
import { defineSocketEvent, emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { convertToVisitorMessage, visitorMessageSchema } from './webchat.schemas.ts';

export const WEBCHAT_NAMESPACE = '/webchat';

export const visitorMessageEvent = defineSocketEvent('message:new', visitorMessageSchema, WEBCHAT_NAMESPACE);
export const visitorMessageUpdateEvent = defineSocketEvent('message:updated', visitorMessageSchema, WEBCHAT_NAMESPACE);

export function getVisitorRoom(visitorId: string): string {
  return `visitor:${visitorId}`;
}

export function emitVisitorMessage(context: Context, visitorId: string, message: CustomerMessage): void {
  emitSocketEvent(context, visitorMessageEvent, getVisitorRoom(visitorId), convertToVisitorMessage(message));
}

export function emitVisitorMessageUpdate(context: Context, visitorId: string, message: CustomerMessage): void {
  emitSocketEvent(context, visitorMessageUpdateEvent, getVisitorRoom(visitorId), convertToVisitorMessage(message));
}
