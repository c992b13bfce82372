import type { ScreenRoute } from '@/domains/routes/screen-route';
import { assistantRoutes } from '@/features/assistant/assistant.routes';
import { analyticsRoutes } from '@/features/analytics/analytics.routes';
import { attachmentsRoutes } from '@/features/attachments/attachments.routes';
import { attendanceRoutes } from '@/features/attendance/attendance.routes';
import { authRoutes } from '@/features/auth/auth.routes';
import { automationsRoutes } from '@/features/automations/automations.routes';
import { calendarRoutes } from '@/features/calendar/calendar.routes';
import { cannedResponsesRoutes } from '@/features/canned-responses/canned-responses.routes';
import { chatRoutes } from '@/features/chat/chat.routes';
import { contactMergeRoutes } from '@/features/contact-merge/contact-merge.routes';
import { contactImportRoutes } from '@/features/contact-import/contact-import.routes';
import { contactSettingsRoutes } from '@/features/contact-settings/contact-settings.routes';
import { contactsRoutes } from '@/features/contacts/contacts.routes';
import { handoverRoutes } from '@/features/handover/handover.routes';
import { documentsRoutes } from '@/features/documents/documents.routes';
import { helpdeskSettingsRoutes } from '@/features/helpdesk-settings/helpdesk-settings.routes';
import { helpdeskRoutes } from '@/features/helpdesk/helpdesk.routes';
import { inboxRoutes } from '@/features/inbox/inbox.routes';
import { searchRoutes } from '@/features/search/search.routes';
import { businessHoursRoutes } from '@/features/business-hours/business-hours.routes';
import { learningRoutes } from '@/features/learning/learning.routes';
import { moreRoutes } from '@/features/more/more.routes';
import { notificationsRoutes } from '@/features/notifications/notifications.routes';
import { newConversationRoutes } from '@/features/new-conversation/new-conversation.routes';
import { settingsRoutes } from '@/features/settings/settings.routes';
import { TabNavigator } from './tab-navigator';

export const screenRoutes: ScreenRoute[] = [
  // The stack starts at the first route that the user has access to.
  { name: 'Tabs', component: TabNavigator, access: 'member' },
  ...authRoutes,
  ...inboxRoutes,
  ...chatRoutes,
  ...contactsRoutes,
  ...contactMergeRoutes,
  ...contactImportRoutes,
  ...contactSettingsRoutes,
  ...searchRoutes,
  ...cannedResponsesRoutes,
  ...automationsRoutes,
  ...attachmentsRoutes,
  ...documentsRoutes,
  ...newConversationRoutes,
  ...settingsRoutes,
  ...notificationsRoutes,
  ...learningRoutes,
  ...analyticsRoutes,
  ...moreRoutes,
  ...calendarRoutes,
  ...assistantRoutes,
  ...handoverRoutes,
  ...attendanceRoutes,
  ...businessHoursRoutes,
  ...helpdeskRoutes,
  ...helpdeskSettingsRoutes,
];
