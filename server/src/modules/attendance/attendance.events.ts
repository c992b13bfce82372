import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom, getMemberRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'member.checked_in': { sessionId: string };
    'member.checked_out': { sessionId: string };
    'member.check_out_missed': { sessionId: string; checkInAt: string };
    'attendance_correction.requested': { memberId: string };
    'attendance_correction.reviewed': { memberId: string };
  }
}

export function emitAttendanceChanged(context: Context, memberId: string): void {
  emitResourceChanged(context, getMemberRoom(memberId), { resource: 'attendance' });
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'team_attendance' });
}
