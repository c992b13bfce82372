import { getCountryLocale } from '../../infrastructure/country-locale.ts';
import type { DomainEventData } from '../../infrastructure/events/domain-event.ts';
import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { findCorrection } from '../attendance-corrections/corrections.repository.ts';
import type { Correction } from '../attendance-corrections/corrections.schemas.ts';
import { findSession } from '../attendance/sessions.repository.ts';
import { type CompanyRow, selectCurrentCompany } from '../companies/companies.repository.ts';
import { selectManagerIds } from '../members/members.repository.ts';
import type { NotificationType } from '../notifications/notification-types.ts';
import { deleteNotifications, notifyMembers } from '../notifications/notifications.service.ts';
import { lockMember } from '../shifts/member-lock.repository.ts';

/** "Thu 14 Jan, 08:00–16:00 (+4)" */
function formatShiftPreview(company: CompanyRow, data: DomainEventData['member.shifts_changed']): string {
  const format = new Intl.DateTimeFormat(getCountryLocale(company.country), {
    timeZone: company.timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  const rangeText = format.formatRange(new Date(data.start), new Date(data.end));
  return data.shiftCount > 1 ? `${rangeText} (+${data.shiftCount - 1})` : rangeText;
}

function getReviewNotificationType({ authorId, memberId, status }: Correction): NotificationType {
  if (authorId !== memberId) return 'attendance_corrected';
  return status === 'approved' ? 'correction_approved' : 'correction_rejected';
}

// The member's lock orders these handlers with a concurrent review, so that no notification outlives its review.
export const attendanceNotificationSubscribers = [
  defineSubscriber({
    name: 'notifications.member_check_out_missed',
    eventTypes: ['member.check_out_missed'],
    handler: async (context, { id, entityId: memberId, data }) => {
      await lockMember(context, memberId);
      if ((await findSession(context, data.sessionId))?.flag !== 'missing_check_out') return;
      const target = { entityId: data.sessionId, idempotencyKey: id };
      await notifyMembers(context, { ...target, type: 'check_out_missed', memberIds: [memberId], actorId: null });
      const memberIds = await selectManagerIds(context);
      await notifyMembers(context, { ...target, type: 'member_check_out_missed', memberIds, actorId: memberId });
    },
  }),
  defineSubscriber({
    name: 'notifications.attendance_correction_requested',
    eventTypes: ['attendance_correction.requested'],
    handler: async (context, { id, entityId, actorId, data }) => {
      await lockMember(context, data.memberId);
      if ((await findCorrection(context, entityId))?.status !== 'pending') return;
      const memberIds = await selectManagerIds(context);
      await notifyMembers(context, { type: 'correction_requested', entityId, memberIds, actorId, idempotencyKey: id });
    },
  }),
  defineSubscriber({
    name: 'notifications.attendance_correction_reviewed',
    eventTypes: ['attendance_correction.reviewed'],
    handler: async (context, { id, entityId, actorId, data }) => {
      const correction = await findCorrection(context, entityId);
      if (!correction) return;
      await deleteNotifications(context, { entityId, type: 'correction_requested' });
      const type = getReviewNotificationType(correction);
      await notifyMembers(context, { type, entityId, memberIds: [data.memberId], actorId, idempotencyKey: id });
    },
  }),
  defineSubscriber({
    name: 'notifications.member_shifts_changed',
    eventTypes: ['member.shifts_changed'],
    handler: async (context, { id, entityId, actorId, data }) => {
      const preview = formatShiftPreview(await selectCurrentCompany(context), data);
      const type = `shift_${data.change}` as const;
      await notifyMembers(context, { type, entityId, memberIds: [entityId], actorId, preview, idempotencyKey: id });
    },
  }),
];
