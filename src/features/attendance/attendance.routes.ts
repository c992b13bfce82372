import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AttendanceCorrectionScreen } from './screens/attendance-correction.screen';
import { AttendanceHistoryScreen } from './screens/attendance-history.screen';
import { AttendanceRecordScreen } from './screens/attendance-record.screen';
import { AttendanceReviewsScreen } from './screens/attendance-reviews.screen';
import { AttendanceScreen } from './screens/attendance.screen';
import { CheckedInMembersScreen } from './screens/checked-in-members.screen';

export const attendanceRoutes: ScreenRoute[] = [
  { name: 'Attendance', component: AttendanceScreen, access: 'member', path: 'attendance' },
  {
    name: 'AttendanceHistory',
    component: AttendanceHistoryScreen,
    access: 'member',
    path: 'attendance/members/:memberId',
  },
  {
    name: 'AttendanceRecord',
    component: AttendanceRecordScreen,
    access: 'member',
    path: 'attendance/records/:recordId',
  },
  { name: 'AttendanceCorrection', component: AttendanceCorrectionScreen, access: 'member' },
  { name: 'AttendanceReviews', component: AttendanceReviewsScreen, access: 'manager', path: 'attendance/reviews' },
  { name: 'CheckedInMembers', component: CheckedInMembersScreen, access: 'member', path: 'attendance/checked-in' },
];
