import { minutesInHour } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context.ts';
import { BYTE_ORDER_MARK, type CsvFormat, formatCsvLines, getDecimalSeparator } from '../../infrastructure/csv.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { storeExportFile } from '../files/export-files.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { getLocalClockTime, getLocalDate } from '../shifts/company-days.ts';
import type { TimesheetFilter } from './reports.schemas.ts';
import {
  selectTimesheetMembers,
  selectTimesheetSessions,
  TIMESHEET_HOLDER_TYPE,
  type TimesheetMember,
  type TimesheetSession,
} from './timesheet.repository.ts';
import { buildTimesheetHeaders, TIMESHEET_STATUS_TEXTS, type TimesheetStatus } from './timesheet-texts.ts';

type TimesheetFormat = CsvFormat & Pick<TimesheetFilter, 'language'> & { timeZone: string };

function getStatus({ flag, checkOutAt, hasPendingCorrection, correctionReason }: TimesheetSession): TimesheetStatus {
  if (flag === 'missing_check_out') return flag;
  if (checkOutAt === null) return 'checked_in';
  if (hasPendingCorrection) return 'correction_pending';
  return correctionReason === null ? 'complete' : 'corrected';
}

function formatLocalTime(timeZone: string, time: Date | null): string {
  return time ? `${getLocalDate(timeZone, time)} ${getLocalClockTime(timeZone, time)}` : '';
}

function buildRow(member: TimesheetMember, session: TimesheetSession, format: TimesheetFormat): string[] {
  const minutes = session.flag === null ? session.minutes : null;
  return [
    member.name,
    member.email,
    session.date,
    formatLocalTime(format.timeZone, session.checkInAt),
    formatLocalTime(format.timeZone, session.checkOutAt),
    String(minutes ?? ''),
    minutes === null ? '' : (minutes / minutesInHour).toFixed(2).replace('.', format.decimalSeparator),
    String(session.lateMinutes ?? ''),
    TIMESHEET_STATUS_TEXTS[getStatus(session)][format.language],
    session.correctionReason ?? '',
  ];
}

async function* generateCsv(context: Context, filter: TimesheetFilter): AsyncGenerator<Buffer> {
  const { country, timeZone } = await selectCurrentCompany(context);
  const format = { timeZone, language: filter.language, decimalSeparator: getDecimalSeparator(country) };
  yield Buffer.from(BYTE_ORDER_MARK + formatCsvLines([buildTimesheetHeaders(timeZone, filter.language)], format));

  for (const member of await selectTimesheetMembers(context, filter.teamId)) {
    const sessions = await selectTimesheetSessions(context, member.id, filter);
    const rows = sessions.map((session) => buildRow(member, session, format));
    if (rows.length > 0) yield Buffer.from(formatCsvLines(rows, format));
  }
}

export function exportTimesheet(context: Context, filter: TimesheetFilter): Promise<Attachment> {
  const name = `timesheet-${filter.fromDate}-to-${filter.toDate}.csv`;
  return storeExportFile(context, { holderType: TIMESHEET_HOLDER_TYPE, name }, generateCsv(context, filter));
}
