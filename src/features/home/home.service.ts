import { type AttendanceToday, getHome, type Home } from '@/infrastructure/api/generated';
import { zHome } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';
import { getQueryController } from '@/infrastructure/cache/query-registry';

export const homeQuery: Query<Home> = {
  key: 'home',
  dependsOn: [
    { resource: 'conversation' },
    { resource: 'business_hours' },
    { resource: 'chat_thread' },
    { resource: 'ticket' },
    { resource: 'ticket_comments' },
    { resource: 'notification' },
    { resource: 'attendance' },
    { resource: 'shift' },
    { resource: 'calendar_event' },
    { resource: 'member' },
    { resource: 'course' },
    { resource: 'course_enrollments' },
  ],
  fetchData: () => getHome(),
  persistSchema: zHome,
};

export function updateCachedAttendance(attendance: AttendanceToday): void {
  getQueryController(homeQuery).updateData((home) => ({ ...home, attendance }));
}
