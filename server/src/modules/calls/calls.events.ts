import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { defineSocketEvent, emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { callSignalEnvelopeSchema } from './call-signals.schemas.ts';
import { type Call, callSchema } from './calls.schemas.ts';

export const callRingEvent = defineSocketEvent('call:ring', callSchema);
export const callAnswerEvent = defineSocketEvent('call:answer', callSchema);
export const callEndEvent = defineSocketEvent('call:end', callSchema);
export const callSignalEvent = defineSocketEvent('call:signal', callSignalEnvelopeSchema);
/** Asks for a heartbeat. Android stops a background app's timers, but still delivers its socket events. */
export const callPingEvent = defineSocketEvent('call:ping', z.object({ callId: z.uuid() }));

const EVENTS_BY_STATE = { ringing: callRingEvent, active: callAnswerEvent, ended: callEndEvent, missed: callEndEvent };

/** Every change sends the whole call, in the event of its state. */
export function emitCall(context: Context, call: Call, memberIds: string[]): void {
  emitSocketEvent(context, EVENTS_BY_STATE[call.state], [...new Set(memberIds)].map(getMemberRoom), call);
}
