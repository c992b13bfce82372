import {
  type AttendanceRecord,
  type AttendanceToday,
  type AttendanceWeek,
  getAttendanceRecord,
  getAttendanceToday,
  getAttendanceWeek,
  getTeamAttendanceCounts,
  type GetTeamAttendanceCountsResponse,
  listAttendanceReviewItems,
  listTeamAttendance,
  listUpcomingShifts,
  type MemberAttendance,
  type Shift,
  type TeamAttendanceStatus,
} from '@/infrastructure/api/generated';
import { zAttendanceToday, zAttendanceWeek, zListUpcomingShiftsResponse } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type Page, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';

const SCHEDULE_LENGTH = 5;
const OWN_RESOURCES: ResourceReference[] = [{ resource: 'attendance' }, { resource: 'shift' }];
const TEAM_RESOURCES: ResourceReference[] = [...OWN_RESOURCES, { resource: 'team_attendance' }, { resource: 'member' }];

export interface TeamFilter {
  date: string;
  teamId?: string;
  status?: TeamAttendanceStatus;
}

export const todayQuery: Query<AttendanceToday> = {
  key: 'attendance:today',
  dependsOn: OWN_RESOURCES,
  fetchData: () => getAttendanceToday(),
  persistSchema: zAttendanceToday,
};

export const currentWeekQuery: Query<AttendanceWeek> = {
  key: 'attendance:current-week',
  dependsOn: OWN_RESOURCES,
  fetchData: () => getAttendanceWeek(),
  persistSchema: zAttendanceWeek,
};

export const scheduleQuery: Query<Page<Shift>> = {
  key: 'attendance:schedule',
  dependsOn: [{ resource: 'shift' }],
  fetchData: () => listUpcomingShifts({ query: { limit: SCHEDULE_LENGTH } }),
  persistSchema: zListUpcomingShiftsResponse,
};

export const reviewItemsQuery = definePaginatedQuery({
  key: 'attendance:review-items',
  dependsOn: TEAM_RESOURCES,
  fetchPage: (query) => listAttendanceReviewItems({ query }),
});

export function createWeekQuery(memberId: string, date: string): Query<AttendanceWeek> {
  return {
    key: `attendance:week:${memberId}:${date}`,
    dependsOn: TEAM_RESOURCES,
    fetchData: () => getAttendanceWeek({ query: { memberId, date } }),
  };
}

export function createRecordQuery(recordId: string): Query<AttendanceRecord> {
  return {
    key: `attendance:record:${recordId}`,
    dependsOn: TEAM_RESOURCES,
    fetchData: () => getAttendanceRecord({ path: { recordId } }),
  };
}

export function createTeamCountsQuery({ date, teamId }: TeamFilter): Query<GetTeamAttendanceCountsResponse> {
  return {
    key: `attendance:team-counts:${date}:${teamId ?? ''}`,
    dependsOn: TEAM_RESOURCES,
    fetchData: () => getTeamAttendanceCounts({ query: { date, teamId } }),
  };
}

export function createTeamListQuery(filter: TeamFilter): PaginatedQuery<MemberAttendance> {
  return definePaginatedQuery({
    key: `attendance:team:${filter.date}:${filter.teamId ?? ''}:${filter.status ?? ''}`,
    dependsOn: TEAM_RESOURCES,
    fetchPage: (pageQuery) => listTeamAttendance({ query: { ...filter, ...pageQuery } }),
  });
}
