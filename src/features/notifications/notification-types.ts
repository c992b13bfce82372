import type { IconName } from '@/components/display/icon';
import type { NotificationCategory } from '@/domains/notifications/notification-categories';
import type { StackParams } from '@/domains/routes/route-params';
import type { NotificationType } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';

type NotificationTarget = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

interface NotificationDefinition {
  category: NotificationCategory;
  icon: IconName;
  tone: Tone;
  /** The screen that a tap opens. Without one, it opens the notification list. */
  getTarget?: (entityId: string) => NotificationTarget;
  /** Set when the open app announces the event itself. */
  isBackgroundOnly?: boolean;
}

function getConversationTarget(conversationId: string): NotificationTarget {
  return { name: 'Conversation', params: { conversationId } };
}

function getChatTarget(threadId: string): NotificationTarget {
  return { name: 'ChatThread', params: { threadId } };
}

function getNotesTarget(conversationId: string): NotificationTarget {
  return { name: 'Conversation', params: { conversationId, tab: 'notes' } };
}

function getContactNotesTarget(contactId: string): NotificationTarget {
  return { name: 'Contact', params: { contactId, tab: 'notes' } };
}

function getCourseTarget(courseId: string): NotificationTarget {
  return { name: 'Course', params: { courseId } };
}

function getEventTarget(eventId: string): NotificationTarget {
  return { name: 'Event', params: { eventId } };
}

function getCalendarTarget(): NotificationTarget {
  return { name: 'Calendar', params: undefined };
}

function getAttendanceTarget(): NotificationTarget {
  return { name: 'Attendance', params: { tab: 'me' } };
}

function getSessionTarget(recordId: string): NotificationTarget {
  return { name: 'AttendanceRecord', params: { recordId } };
}

function getTicketTarget(ticketId: string): NotificationTarget {
  return { name: 'Ticket', params: { ticketId } };
}

/** Each type's text is `notifications.types.<type>`. */
export const NOTIFICATION_DEFINITIONS: Record<NotificationType, NotificationDefinition> = {
  linked_ticket_resolved: { category: 'inbox', icon: 'help-buoy', tone: 'success', getTarget: getConversationTarget },
  ticket_created: { category: 'helpdesk', icon: 'help-buoy', tone: 'violet', getTarget: getTicketTarget },
  ticket_assigned: { category: 'helpdesk', icon: 'person-add', tone: 'teal', getTarget: getTicketTarget },
  ticket_comment: { category: 'helpdesk', icon: 'chatbubble', tone: 'primary', getTarget: getTicketTarget },
  ticket_note: { category: 'helpdesk', icon: 'lock-closed', tone: 'warning', getTarget: getTicketTarget },
  ticket_mention: { category: 'helpdesk', icon: 'at', tone: 'violet', getTarget: getTicketTarget },
  ticket_waiting: { category: 'helpdesk', icon: 'pause', tone: 'violet', getTarget: getTicketTarget },
  ticket_resolved: { category: 'helpdesk', icon: 'checkmark-circle', tone: 'success', getTarget: getTicketTarget },
  ticket_reopened: { category: 'helpdesk', icon: 'refresh', tone: 'warning', getTarget: getTicketTarget },
  ticket_closed: { category: 'helpdesk', icon: 'close-circle', tone: 'neutral', getTarget: getTicketTarget },
  ticket_original_resolved: {
    category: 'helpdesk',
    icon: 'checkmark-circle',
    tone: 'success',
    getTarget: getTicketTarget,
  },
  ticket_original_closed: { category: 'helpdesk', icon: 'close-circle', tone: 'warning', getTarget: getTicketTarget },
  ticket_deadline_near: { category: 'helpdesk', icon: 'time', tone: 'warning', getTarget: getTicketTarget },
  ticket_deadline_missed: { category: 'helpdesk', icon: 'alert-circle', tone: 'danger', getTarget: getTicketTarget },
  chat_direct_message: { category: 'chat', icon: 'chatbubbles', tone: 'teal', getTarget: getChatTarget },
  chat_group_message: { category: 'chat', icon: 'people', tone: 'teal', getTarget: getChatTarget },
  chat_mention: { category: 'chat', icon: 'at', tone: 'violet', getTarget: getChatTarget },
  customer_message: { category: 'inbox', icon: 'chatbubble', tone: 'primary', getTarget: getConversationTarget },
  conversation_assigned: { category: 'inbox', icon: 'person-add', tone: 'teal', getTarget: getConversationTarget },
  call_incoming: { category: 'calls', icon: 'call', tone: 'success', getTarget: getChatTarget, isBackgroundOnly: true },
  call_missed: { category: 'calls', icon: 'call', tone: 'danger', getTarget: getChatTarget },
  automation_conversation: { category: 'inbox', icon: 'flash', tone: 'violet', getTarget: getConversationTarget },
  automation_contact: {
    category: 'inbox',
    icon: 'flash',
    tone: 'violet',
    getTarget: (contactId) => ({ name: 'Contact', params: { contactId } }),
  },
  automation_ticket: { category: 'helpdesk', icon: 'flash', tone: 'violet', getTarget: getTicketTarget },
  automation_member: { category: 'calendar', icon: 'flash', tone: 'violet' },
  automation_course: { category: 'learning', icon: 'flash', tone: 'violet', getTarget: getCourseTarget },
  automation_reminder: { category: 'calendar', icon: 'flash', tone: 'violet' },
  event_invited: { category: 'calendar', icon: 'calendar', tone: 'primary', getTarget: getEventTarget },
  event_rescheduled: { category: 'calendar', icon: 'calendar', tone: 'warning', getTarget: getEventTarget },
  event_updated: { category: 'calendar', icon: 'calendar', tone: 'primary', getTarget: getEventTarget },
  event_uninvited: { category: 'calendar', icon: 'person-remove', tone: 'neutral', getTarget: getCalendarTarget },
  event_cancelled: { category: 'calendar', icon: 'close-circle', tone: 'danger', getTarget: getCalendarTarget },
  event_reminder: { category: 'calendar', icon: 'alarm', tone: 'primary', getTarget: getEventTarget },
  automation_disabled: {
    category: 'inbox',
    icon: 'flash-off',
    tone: 'danger',
    getTarget: (automationId) => ({ name: 'AutomationHistory', params: { automationId } }),
  },
  course_assigned: { category: 'learning', icon: 'school', tone: 'success', getTarget: getCourseTarget },
  course_due_soon: { category: 'learning', icon: 'school', tone: 'warning', getTarget: getCourseTarget },
  course_overdue: { category: 'learning', icon: 'school', tone: 'danger', getTarget: getCourseTarget },
  check_out_missed: { category: 'attendance', icon: 'moon', tone: 'warning', getTarget: getAttendanceTarget },
  member_check_out_missed: { category: 'attendance', icon: 'moon', tone: 'warning', getTarget: getSessionTarget },
  correction_requested: { category: 'attendance', icon: 'hourglass', tone: 'violet', getTarget: getSessionTarget },
  correction_approved: { category: 'attendance', icon: 'time', tone: 'success', getTarget: getSessionTarget },
  correction_rejected: { category: 'attendance', icon: 'time', tone: 'danger', getTarget: getSessionTarget },
  attendance_corrected: { category: 'attendance', icon: 'time', tone: 'violet', getTarget: getSessionTarget },
  shift_added: { category: 'attendance', icon: 'time', tone: 'success', getTarget: getAttendanceTarget },
  shift_changed: { category: 'attendance', icon: 'time', tone: 'warning', getTarget: getAttendanceTarget },
  shift_removed: { category: 'attendance', icon: 'time', tone: 'danger', getTarget: getAttendanceTarget },
  follow_up_due: { category: 'inbox', icon: 'alarm', tone: 'warning', getTarget: getConversationTarget },
  delivery_failed: { category: 'inbox', icon: 'alert-circle', tone: 'danger', getTarget: getConversationTarget },
  channel_broken: { category: 'inbox', icon: 'warning', tone: 'danger' },
  conversation_mention: { category: 'inbox', icon: 'at', tone: 'violet', getTarget: getNotesTarget },
  contact_mention: { category: 'inbox', icon: 'at', tone: 'violet', getTarget: getContactNotesTarget },
};

export function getNotificationTarget(type: NotificationType, entityId: string): NotificationTarget {
  return NOTIFICATION_DEFINITIONS[type].getTarget?.(entityId) ?? { name: 'Notifications', params: undefined };
}
