import { defineClientEvent } from '../../infrastructure/realtime/client-event.ts';
import { defineSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { WEBCHAT_NAMESPACE } from '../webchat/webchat.events.ts';
import { trackOnlineMembers } from './online-members.service.ts';
import { agentTypingEvent, presenceEvent, typingEvent } from './presence.events.ts';
import * as routes from './presence.routes.ts';
import { threadActivitySchema, visitorTypingSchema } from './presence.schemas.ts';
import { relayPresence, relayTyping, relayVisitorTyping } from './presence.service.ts';

export const presenceModule: ServerModule = {
  routes: Object.values(routes),
  runSocketService: trackOnlineMembers,
  socketEvents: [presenceEvent, typingEvent, agentTypingEvent],
  clientEvents: [
    defineClientEvent(defineSocketEvent('presence', threadActivitySchema), relayPresence),
    defineClientEvent(defineSocketEvent('typing', threadActivitySchema), relayTyping),
    defineClientEvent(defineSocketEvent('typing', visitorTypingSchema, WEBCHAT_NAMESPACE), relayVisitorTyping),
  ],
};
