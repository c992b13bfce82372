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

const HEADERS = [
  'Name',
  'Email',
  'Date',
  'Check-in',
  'Check-out',
  'Minutes',
  'Hours',
  'Minutes late',
  'Status',
  'Reason',
];

type TimesheetFormat = CsvFormat & { timeZone: string };

function getStatusText({ flag, checkOutAt, hasPendingCorrection, correctionReason }: TimesheetSession): string {
  if (flag === 'missing_check_out') return 'Missing check-out';
  if (checkOutAt === null) return 'Checked in';
  if (hasPendingCorrection) return 'Correction pending';
  return correctionReason === null ? 'Complete' : 'Corrected';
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
    getStatusText(session),
    session.correctionReason ?? '',
  ];
}

async function* generateCsv(context: Context, filter: TimesheetFilter): AsyncGenerator<Buffer> {
  const { country, timeZone } = await selectCurrentCompany(context);
  const format = { timeZone, decimalSeparator: getDecimalSeparator(country) };
  yield Buffer.from(BYTE_ORDER_MARK + formatCsvLines([HEADERS], format));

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
