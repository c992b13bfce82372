import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createMemberClient } from './api';
import { getButton, signIn } from './app';

const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'];

function getLocalHour(timeZone) {
  return Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }));
}

/** A zone in which it is daytime, so that no session of a test crosses midnight by accident. */
export const DAYTIME_ZONE = TIME_ZONES.find((timeZone) => getLocalHour(timeZone) >= 8 && getLocalHour(timeZone) < 20);

export async function moveToDaytimeZone(company) {
  const admin = await createMemberClient(company, 'elena');
  await admin.put('/company', { name: 'Alder & Oak', country: 'GB', timeZone: DAYTIME_ZONE });
}

export async function openAttendance(page, company, memberKey) {
  await signIn(page, company, memberKey, '/more');
  await getButton(page, 'Attendance').click();
}

/** The server's clock is real, so time passes for a test when an admin corrects the open session's check-in. */
export async function backdateCheckIn(company, memberKey, minutes) {
  const [{ id, memberId }] = (await (await createMemberClient(company, memberKey)).get('/attendance/today')).sessions;
  const admin = await createMemberClient(company, 'elena');
  const times = { checkInAt: new Date(Date.now() - minutes * 60_000), checkOutAt: null };
  await admin.post('/attendance/corrections', {
    ...times,
    id: randomUUID(),
    sessionId: id,
    memberId,
    reason: 'Arrived earlier.',
  });
}

export async function createMissingCheckOut(company, memberKey) {
  const client = await createMemberClient(company, memberKey);
  await client.post('/attendance/check-in');
  await backdateCheckIn(company, memberKey, 24 * 60);
  await expect.poll(async () => (await client.get('/attendance/today')).sessions[0].flag).toBe('missing_check_out');
}
