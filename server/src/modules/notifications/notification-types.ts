import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { hasRole } from '../members/members.policy.ts';

export const NOTIFICATION_CATEGORIES = [
  'inbox',
  'chat',
  'calls',
  'attendance',
  'learning',
  'helpdesk',
  'calendar',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

interface NotificationDefinition {
  /** The preference that turns its push on and off. */
  category: NotificationCategory;
  /** Members below this role neither receive it nor see those that they received earlier. */
  minimumRole: MemberRole;
  /** Set when `entityId` is a customer record: the subject is the contact's name, and erasure cascades. */
  entity?: 'conversation' | 'contact';
  /** Repeats for one record update the member's unread notification instead of adding another. */
  isCollapsible?: boolean;
}

const DEFINITIONS = {
  linked_ticket_resolved: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  ticket_created: { category: 'helpdesk', minimumRole: 'manager' },
  ticket_assigned: { category: 'helpdesk', minimumRole: 'member' },
  ticket_comment: { category: 'helpdesk', minimumRole: 'member', isCollapsible: true },
  ticket_note: { category: 'helpdesk', minimumRole: 'member', isCollapsible: true },
  ticket_mention: { category: 'helpdesk', minimumRole: 'member' },
  ticket_waiting: { category: 'helpdesk', minimumRole: 'member' },
  ticket_resolved: { category: 'helpdesk', minimumRole: 'member' },
  ticket_reopened: { category: 'helpdesk', minimumRole: 'member' },
  ticket_closed: { category: 'helpdesk', minimumRole: 'member' },
  ticket_original_resolved: { category: 'helpdesk', minimumRole: 'member' },
  ticket_original_closed: { category: 'helpdesk', minimumRole: 'member' },
  ticket_deadline_near: { category: 'helpdesk', minimumRole: 'member', isCollapsible: true },
  ticket_deadline_missed: { category: 'helpdesk', minimumRole: 'member', isCollapsible: true },
  chat_direct_message: { category: 'chat', minimumRole: 'member', isCollapsible: true },
  chat_group_message: { category: 'chat', minimumRole: 'member', isCollapsible: true },
  chat_mention: { category: 'chat', minimumRole: 'member' },
  customer_message: { category: 'inbox', minimumRole: 'agent', entity: 'conversation', isCollapsible: true },
  conversation_assigned: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  call_incoming: { category: 'calls', minimumRole: 'member' },
  call_missed: { category: 'calls', minimumRole: 'member', isCollapsible: true },
  automation_conversation: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  automation_contact: { category: 'inbox', minimumRole: 'agent', entity: 'contact' },
  automation_ticket: { category: 'helpdesk', minimumRole: 'member' },
  automation_member: { category: 'calendar', minimumRole: 'member' },
  automation_course: { category: 'learning', minimumRole: 'member' },
  automation_reminder: { category: 'calendar', minimumRole: 'member' },
  event_invited: { category: 'calendar', minimumRole: 'member' },
  event_rescheduled: { category: 'calendar', minimumRole: 'member', isCollapsible: true },
  event_updated: { category: 'calendar', minimumRole: 'member', isCollapsible: true },
  event_uninvited: { category: 'calendar', minimumRole: 'member' },
  event_cancelled: { category: 'calendar', minimumRole: 'member' },
  event_reminder: { category: 'calendar', minimumRole: 'member' },
  automation_disabled: { category: 'inbox', minimumRole: 'manager' },
  course_assigned: { category: 'learning', minimumRole: 'member' },
  course_due_soon: { category: 'learning', minimumRole: 'member' },
  course_overdue: { category: 'learning', minimumRole: 'member' },
  check_out_missed: { category: 'attendance', minimumRole: 'member' },
  member_check_out_missed: { category: 'attendance', minimumRole: 'manager' },
  correction_requested: { category: 'attendance', minimumRole: 'manager' },
  correction_approved: { category: 'attendance', minimumRole: 'member' },
  correction_rejected: { category: 'attendance', minimumRole: 'member' },
  attendance_corrected: { category: 'attendance', minimumRole: 'member' },
  shift_added: { category: 'attendance', minimumRole: 'member', isCollapsible: true },
  shift_changed: { category: 'attendance', minimumRole: 'member' },
  shift_removed: { category: 'attendance', minimumRole: 'member' },
  follow_up_due: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  conversation_mention: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  contact_mention: { category: 'inbox', minimumRole: 'agent', entity: 'contact' },
  delivery_failed: { category: 'inbox', minimumRole: 'agent', entity: 'conversation' },
  channel_broken: { category: 'inbox', minimumRole: 'admin' },
} satisfies Record<string, NotificationDefinition>;

export type NotificationType = keyof typeof DEFINITIONS;

export const NOTIFICATION_TYPES = Object.keys(DEFINITIONS) as NotificationType[];

export function getNotificationDefinition(type: NotificationType): NotificationDefinition {
  return DEFINITIONS[type];
}

export function listVisibleTypes(member: { role: MemberRole }): NotificationType[] {
  return NOTIFICATION_TYPES.filter((type) => hasRole(member, DEFINITIONS[type].minimumRole));
}
