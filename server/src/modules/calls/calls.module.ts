import { defineClientEvent } from '../../infrastructure/realtime/client-event.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { relayCallSignal } from './call-signals.service.ts';
import { callAnswerEvent, callEndEvent, callPingEvent, callRingEvent, callSignalEvent } from './calls.events.ts';
import { participantCheckHandler, participantRemovalHandler, ringTimeoutHandler } from './calls.jobs.ts';
import * as routes from './calls.routes.ts';

export const callsModule: ServerModule = {
  routes: Object.values(routes),
  socketEvents: [callRingEvent, callAnswerEvent, callEndEvent, callSignalEvent, callPingEvent],
  clientEvents: [defineClientEvent(callSignalEvent, relayCallSignal)],
  jobHandlers: [ringTimeoutHandler, participantCheckHandler, participantRemovalHandler],
};
