import type { ServerModule } from './infrastructure/server-module.ts';
import { attendanceAutomationsModule } from './modules/attendance-automations/attendance-automations.module.ts';
import { attendanceCorrectionsModule } from './modules/attendance-corrections/attendance-corrections.module.ts';
import { attendanceNotificationsModule } from './modules/attendance-notifications/attendance-notifications.module.ts';
import { attendanceReportsModule } from './modules/attendance-reports/attendance-reports.module.ts';
import { analyticsModule } from './modules/analytics/analytics.module.ts';
import { attendanceModule } from './modules/attendance/attendance.module.ts';
import { accountModule } from './modules/account/account.module.ts';
import { authModule } from './modules/auth/auth.module.ts';
import { automationsModule } from './modules/automations/automations.module.ts';
import { callsModule } from './modules/calls/calls.module.ts';
import { cannedResponsesModule } from './modules/canned-responses/canned-responses.module.ts';
import { businessHoursModule } from './modules/business-hours/business-hours.module.ts';
import { assistantModule } from './modules/assistant/assistant.module.ts';
import { calendarModule } from './modules/calendar/calendar.module.ts';
import { channelsModule } from './modules/channels/channels.module.ts';
import { chatAutomationsModule } from './modules/chat-automations/chat-automations.module.ts';
import { chatModule } from './modules/chat/chat.module.ts';
import { companyAutomationsModule } from './modules/company-automations/company-automations.module.ts';
import { contactAutomationsModule } from './modules/contact-automations/contact-automations.module.ts';
import { contactFieldsModule } from './modules/contact-fields/contact-fields.module.ts';
import { contactErasuresModule } from './modules/contact-erasures/contact-erasures.module.ts';
import { contactExportsModule } from './modules/contact-exports/contact-exports.module.ts';
import { contactImportsModule } from './modules/contact-imports/contact-imports.module.ts';
import { contactMergesModule } from './modules/contact-merges/contact-merges.module.ts';
import { contactsModule } from './modules/contacts/contacts.module.ts';
import { conversationsModule } from './modules/conversations/conversations.module.ts';
import { deletionRequestsModule } from './modules/deletion-requests/deletion-requests.module.ts';
import { deliveryModule } from './modules/delivery/delivery.module.ts';
import { documentsModule } from './modules/documents/documents.module.ts';
import { digestsModule } from './modules/digests/digests.module.ts';
import { filesModule } from './modules/files/files.module.ts';
import { emailModule } from './modules/email/email.module.ts';
import { handoversModule } from './modules/handovers/handovers.module.ts';
import { healthModule } from './modules/health/health.module.ts';
import { homeModule } from './modules/home/home.module.ts';
import { inboxAutomationsModule } from './modules/inbox-automations/inbox-automations.module.ts';
import { mailModule } from './modules/mail/mail.module.ts';
import { learningModule } from './modules/learning/learning.module.ts';
import { learningAutomationsModule } from './modules/learning-automations/learning-automations.module.ts';
import { memberAutomationsModule } from './modules/member-automations/member-automations.module.ts';
import { membersModule } from './modules/members/members.module.ts';
import { messagesModule } from './modules/messages/messages.module.ts';
import { newConversationsModule } from './modules/new-conversations/new-conversations.module.ts';
import { notesModule } from './modules/notes/notes.module.ts';
import { tagsModule } from './modules/tags/tags.module.ts';
import { searchModule } from './modules/search/search.module.ts';
import { notificationsModule } from './modules/notifications/notifications.module.ts';
import { presenceModule } from './modules/presence/presence.module.ts';
import { ratingsModule } from './modules/ratings/ratings.module.ts';
import { retentionModule } from './modules/retention/retention.module.ts';
import { shiftsModule } from './modules/shifts/shifts.module.ts';
import { teamsModule } from './modules/teams/teams.module.ts';
import { slaPoliciesModule } from './modules/sla-policies/sla-policies.module.ts';
import { ticketCategoriesModule } from './modules/ticket-categories/ticket-categories.module.ts';
import { ticketCommentsModule } from './modules/ticket-comments/ticket-comments.module.ts';
import { ticketNotificationsModule } from './modules/ticket-notifications/ticket-notifications.module.ts';
import { ticketsModule } from './modules/tickets/tickets.module.ts';
import { ticketAutomationsModule } from './modules/ticket-automations/ticket-automations.module.ts';
import { webchatModule } from './modules/webchat/webchat.module.ts';
import { companiesModule } from './modules/companies/companies.module.ts';
import { invitationsModule } from './modules/invitations/invitations.module.ts';
import { passwordsModule } from './modules/passwords/passwords.module.ts';
import { signUpModule } from './modules/sign-up/sign-up.module.ts';
import { websiteModule } from './modules/website/website.module.ts';
import { whatsappModule } from './modules/whatsapp/whatsapp.module.ts';

export const serverModules: ServerModule[] = [
  healthModule,
  retentionModule,
  authModule,
  membersModule,
  teamsModule,
  signUpModule,
  passwordsModule,
  companiesModule,
  invitationsModule,
  websiteModule,
  filesModule,
  mailModule,
  accountModule,
  deletionRequestsModule,
  digestsModule,
  notificationsModule,
  businessHoursModule,
  attendanceModule,
  attendanceCorrectionsModule,
  attendanceReportsModule,
  attendanceNotificationsModule,
  shiftsModule,
  homeModule,
  calendarModule,
  assistantModule,
  handoversModule,
  channelsModule,
  tagsModule,
  contactsModule,
  contactFieldsModule,
  contactImportsModule,
  contactExportsModule,
  contactMergesModule,
  contactErasuresModule,
  conversationsModule,
  messagesModule,
  deliveryModule,
  webchatModule,
  emailModule,
  newConversationsModule,
  presenceModule,
  ratingsModule,
  whatsappModule,
  notesModule,
  cannedResponsesModule,
  searchModule,
  chatModule,
  documentsModule,
  learningModule,
  analyticsModule,
  callsModule,
  automationsModule,
  // The catalogue lists automation definitions in the order of their modules.
  inboxAutomationsModule,
  contactAutomationsModule,
  ticketAutomationsModule,
  memberAutomationsModule,
  attendanceAutomationsModule,
  learningAutomationsModule,
  chatAutomationsModule,
  companyAutomationsModule,
  slaPoliciesModule,
  ticketCategoriesModule,
  ticketsModule,
  ticketCommentsModule,
  ticketNotificationsModule,
];
