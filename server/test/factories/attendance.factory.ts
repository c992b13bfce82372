import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { clock } from '../support/test-server.ts';

export function checkIn(member) {
  return member.client.post('/attendance/check-in');
}

/** By default, it adds a session of two hours that ended an hour ago. */
export function buildNewCorrection(member, overrides = {}) {
  return {
    id: randomUUID(),
    memberId: member.id,
    sessionId: null,
    checkInAt: subHours(clock.now(), 3).toISOString(),
    checkOutAt: subHours(clock.now(), 1).toISOString(),
    reason: 'My phone was off.',
    ...overrides,
  };
}

export function postCorrection(member, overrides = {}) {
  return member.client.post('/attendance/corrections', buildNewCorrection(member, overrides));
}
