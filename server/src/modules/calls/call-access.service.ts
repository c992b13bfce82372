import { createHmac } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { Call, CallAccess, IceServer } from './calls.schemas.ts';

const CREDENTIAL_LIFETIME_MINUTES = 10;

/** The credentials follow coturn's `use-auth-secret`: the username holds the expiry, and the password signs it. */
function listIceServers({ config, clock, actor }: RequestContext): IceServer[] {
  const iceServers: IceServer[] = config.STUN_URLS ? [{ urls: config.STUN_URLS }] : [];
  if (config.TURN_URLS && config.TURN_SECRET) {
    const username = `${getUnixTime(addMinutes(clock.now(), CREDENTIAL_LIFETIME_MINUTES))}:${actor.id}`;
    const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
    iceServers.push({ urls: config.TURN_URLS, username, credential });
  }
  return iceServers;
}

export function createCallAccess(context: RequestContext, call: Call): CallAccess {
  const isParticipant = call.participants.some(({ memberId }) => memberId === context.actor.id);
  return { call, iceServers: isParticipant ? listIceServers(context) : [] };
}
