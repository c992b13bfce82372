import { sql } from 'kysely';
import type { DomainEventType } from '../../infrastructure/events/domain-event.ts';
import { deleteExportFiles } from '../files/export-files.repository.ts';
import type { MemberDataSource } from '../member-erasure/member-data-source.ts';
import { TIMESHEET_HOLDER_TYPE } from './timesheet.repository.ts';

const MEMBER_EVENT_TYPES: DomainEventType[] = [
  'member.checked_in',
  'member.checked_out',
  'member.check_out_missed',
  'member.late',
  'member.shifts_changed',
];

export const attendanceMemberDataSource: MemberDataSource = {
  eraseRecords: async (context, { id }) => {
    const isOwned = sql`company_id = ${context.companyId} and member_id = ${id}`;
    await sql`
      with deleted_corrections as (delete from attendance_corrections where ${isOwned} returning id)
      delete from domain_events
      where entity_id = any(array(select id from deleted_corrections))
        or (entity_id = ${id} and type = any(${MEMBER_EVENT_TYPES}))
    `.execute(context.database);
    await sql`delete from attendance_sessions where ${isOwned}`.execute(context.database);
    await sql`delete from shifts where ${isOwned}`.execute(context.database);
    await deleteExportFiles(context, { holderType: TIMESHEET_HOLDER_TYPE });
  },
};
