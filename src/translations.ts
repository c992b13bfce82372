import { dateTimeTranslations } from '@/components/date-time/translations';
import { reorderingTranslations } from '@/components/lists/reordering-translations';
import { selectionTranslations } from '@/components/lists/translations';
import { commonTranslations } from '@/components/translations';
import { accountTranslations } from '@/domains/account/translations';
import { assistantTranslations } from '@/domains/assistant/translations';
import { attachmentsTranslations } from '@/domains/attachments/translations';
import { shiftCardTranslations } from '@/domains/attendance/translations';
import { callsTranslations } from '@/domains/calls/translations';
import { channelsTranslations } from '@/domains/channels/translations';
import { chatTranslations } from '@/domains/chat/translations';
import { contactsTranslations } from '@/domains/contacts/translations';
import { cannedResponsesTranslations } from '@/domains/canned-responses/translations';
import { documentsTranslations } from '@/domains/documents/translations';
import { followUpsTranslations } from '@/domains/follow-ups/translations';
import { emailTranslations } from '@/domains/email/translations';
import { handoverTranslations } from '@/domains/handover/translations';
import { enrollmentsTranslations } from '@/domains/learning/translations';
import { membersTranslations } from '@/domains/members/translations';
import { mentionsTranslations } from '@/domains/mentions/translations';
import { messagingTranslations } from '@/domains/messaging/translations';
import { permissionsTranslations } from '@/domains/permissions/translations';
import { replyTargetTranslations } from '@/domains/reply-target/translations';
import { tagsTranslations } from '@/domains/tags/translations';
import { notesTranslations } from '@/domains/notes/translations';
import { ticketsTranslations } from '@/domains/tickets/translations';
import { whatsappTranslations } from '@/domains/whatsapp/translations';
import { analyticsTranslations } from '@/features/analytics/translations';
import { attendanceTranslations } from '@/features/attendance/translations';
import { authTranslations } from '@/features/auth/translations';
import { businessHoursTranslations } from '@/features/business-hours/translations';
import { calendarTranslations } from '@/features/calendar/translations';
import { contactImportTranslations } from '@/features/contact-import/translations';
import { contactMergeTranslations } from '@/features/contact-merge/translations';
import { contactSettingsTranslations } from '@/features/contact-settings/translations';
import { contactRecordTranslations } from '@/features/contacts/translations';
import { helpdeskSettingsTranslations } from '@/features/helpdesk-settings/translations';
import { helpdeskTranslations } from '@/features/helpdesk/translations';
import { automationsTranslations } from '@/features/automations/translations';
import { homeTranslations } from '@/features/home/translations';
import { inboxTranslations } from '@/features/inbox/translations';
import { triageTranslations } from '@/features/inbox/triage/translations';
import { learningTranslations } from '@/features/learning/translations';
import { lockTranslations } from '@/features/lock/translations';
import { moreTranslations } from '@/features/more/translations';
import { searchTranslations } from '@/features/search/translations';
import { notificationsTranslations } from '@/features/notifications/translations';
import { newConversationTranslations } from '@/features/new-conversation/translations';
import { settingsTranslations } from '@/features/settings/translations';
import { errorsTranslations } from '@/infrastructure/api/translations';

/** Each key is the first segment of its texts' keys: `t('inbox.title')`. */
export const translations = {
  common: commonTranslations,
  dateTime: dateTimeTranslations,
  selection: selectionTranslations,
  reordering: reorderingTranslations,
  errors: errorsTranslations,
  attachments: attachmentsTranslations,
  shiftCard: shiftCardTranslations,
  calls: callsTranslations,
  channels: channelsTranslations,
  chat: chatTranslations,
  contacts: contactsTranslations,
  documents: documentsTranslations,
  followUps: followUpsTranslations,
  email: emailTranslations,
  members: membersTranslations,
  messaging: messagingTranslations,
  permissions: permissionsTranslations,
  tags: tagsTranslations,
  mentions: mentionsTranslations,
  notes: notesTranslations,
  cannedResponses: cannedResponsesTranslations,
  search: searchTranslations,
  whatsapp: whatsappTranslations,
  analytics: analyticsTranslations,
  attendance: attendanceTranslations,
  auth: authTranslations,
  account: accountTranslations,
  lock: lockTranslations,
  contactImport: contactImportTranslations,
  contactMerge: contactMergeTranslations,
  contactRecord: contactRecordTranslations,
  contactSettings: contactSettingsTranslations,
  automations: automationsTranslations,
  home: homeTranslations,
  assistant: assistantTranslations,
  calendar: calendarTranslations,
  handover: handoverTranslations,
  inbox: inboxTranslations,
  triage: triageTranslations,
  tickets: ticketsTranslations,
  helpdesk: helpdeskTranslations,
  helpdeskSettings: helpdeskSettingsTranslations,
  enrollments: enrollmentsTranslations,
  learning: learningTranslations,
  more: moreTranslations,
  notifications: notificationsTranslations,
  businessHours: businessHoursTranslations,
  replyTarget: replyTargetTranslations,
  newConversation: newConversationTranslations,
  settings: settingsTranslations,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Prefix in keyof typeof translations]: (typeof translations)[Prefix]['en'] } };
  }
}
