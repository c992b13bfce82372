import { assistantMemberDataSource } from '../assistant/erasure.service.ts';
import { chatMemberDataSource } from '../chat/chat-erasure.service.ts';
import { callMemberDataSource } from '../calls/call-member-data.service.ts';
import { ownedEventsDataSource } from '../calendar/event-member-data.repository.ts';
import { attendanceMemberDataSource } from '../attendance-reports/attendance-member-data.repository.ts';
import type { MemberDataSource } from './member-data-source.ts';
import { memberReferenceSource } from './member-references.repository.ts';
import { mentionSource } from './mention-erasure.service.ts';
import { createOwnedRowsSource } from './owned-rows.repository.ts';
import { personalTicketSource } from './personal-tickets.service.ts';

export const memberDataSources: MemberDataSource[] = [
  // One per line: every kind of record that holds a member's personal data. They run in this order.
  callMemberDataSource,
  createOwnedRowsSource('callParticipants'),
  createOwnedRowsSource('authSessions'),
  createOwnedRowsSource('invitations'),
  createOwnedRowsSource('teamMembers'),
  createOwnedRowsSource('documentViews'),
  chatMemberDataSource,
  createOwnedRowsSource('notifications'),
  createOwnedRowsSource('notificationPrefs'),
  createOwnedRowsSource('digestSettings'),
  createOwnedRowsSource('conversationReads'),
  createOwnedRowsSource('ticketReads'),
  createOwnedRowsSource('automaticAssignments'),
  memberReferenceSource,
  // It finds copies through the member's enrollments and attendance events, so it precedes their deletion.
  personalTicketSource,
  createOwnedRowsSource('enrollments'),
  mentionSource,
  ownedEventsDataSource,
  createOwnedRowsSource('calendarEventMembers'),
  attendanceMemberDataSource,
  assistantMemberDataSource,
  createOwnedRowsSource('assistantUsage'),
];
