import { max, min } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getManagerRoom, getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { scheduleLatenessCheck } from './lateness.service.ts';
import { updateShiftArrivals } from './shift-arrivals.repository.ts';
import { insertShifts, type ShiftRow } from './shift-plan.repository.ts';
import type { ShiftChange } from './shifts.events.ts';
import type { Shift } from './shifts.schemas.ts';

export function listMemberIds(shifts: Shift[]): string[] {
  return [...new Set(shifts.map(({ memberId }) => memberId))];
}

/** Stores the shifts that overlap no other, and returns them. Requires their members' locks. */
export async function storeShifts(context: Context, shifts: ShiftRow[]): Promise<ShiftRow[]> {
  const storedShifts = await insertShifts(context, shifts);
  if (storedShifts.length === 0) return storedShifts;

  const range = { start: min(storedShifts.map(({ start }) => start)), end: max(storedShifts.map(({ end }) => end)) };
  updateShiftArrivals(context, listMemberIds(storedShifts), range);
  for (const shift of storedShifts) scheduleLatenessCheck(context, shift);
  return storedShifts;
}

/** `shifts` are in ascending order. Each member gets one event, however many of the shifts are theirs. */
export function publishShiftChange(context: Context, change: ShiftChange, shifts: Shift[]): void {
  const now = context.clock.now();
  const memberIds = listMemberIds(shifts);
  if (memberIds.length === 0) return;

  for (const memberId of memberIds) {
    const upcomingShifts = shifts.filter((shift) => shift.memberId === memberId && shift.end > now);
    const [firstShift] = upcomingShifts;
    if (!firstShift) continue;
    const times = { start: firstShift.start.toISOString(), end: firstShift.end.toISOString() };
    const data = { ...times, change, shiftCount: upcomingShifts.length };
    recordDomainEvent(context, { type: 'member.shifts_changed', entityId: memberId, data });
  }
  emitResourceChanged(context, memberIds.map(getMemberRoom), { resource: 'shift' });
  emitResourceChanged(context, getManagerRoom(context.companyId), { resource: 'team_attendance' });
}
