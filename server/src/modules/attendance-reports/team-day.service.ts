import type { Context } from '../../infrastructure/context.ts';
import type { JsonPage } from '../../infrastructure/database/json-page.repository.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { convertToTimeRange, getLocalDate } from '../shifts/company-days.ts';
import type { MemberAttendance, TeamCounts, TeamDayQuery, TeamListQuery } from './reports.schemas.ts';
import { selectMemberAttendancePage, selectStatusCounts, type TeamDay } from './team-day.repository.ts';

async function resolveTeamDay(context: Context, query: TeamDayQuery): Promise<TeamDay> {
  const { timeZone } = await selectCurrentCompany(context);
  const { teamId, date = getLocalDate(timeZone, context.clock.now()) } = query;
  return { date, teamId, ...convertToTimeRange(timeZone, { fromDate: date, toDate: date }) };
}

export async function listTeamAttendance(context: Context, query: TeamListQuery): Promise<JsonPage<MemberAttendance>> {
  return selectMemberAttendancePage(context, await resolveTeamDay(context, query), query);
}

export async function getTeamAttendanceCounts(context: Context, query: TeamDayQuery): Promise<TeamCounts> {
  return { items: await selectStatusCounts(context, await resolveTeamDay(context, query)) };
}
