import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ConversationFilter, NewAutomation } from '@/infrastructure/api/generated';
import type { AttachmentFile } from '../attachments/attachment-file';
import type { CorrectionTarget } from '../attendance/corrections.service';

/** What a new ticket is raised from: a conversation or one of its messages, a contact, or a closed ticket. */
export interface TicketSourceParams {
  conversationId?: string;
  messageSequence?: number;
  contactId?: string;
  previousTicketId?: string;
}

export type TabParams = {
  Home: undefined;
  Inbox: { filter?: ConversationFilter } | undefined;
  Chat: undefined;
  Calendar: undefined;
  Helpdesk: undefined;
  More: undefined;
};

export type StackParams = {
  SignIn: undefined;
  CompanyPicker: undefined;
  AttachmentViewer: { file: AttachmentFile };
  Documents: { directoryId?: string; directoryName?: string } | undefined;
  Document: { documentId: string };
  DocumentUpload: { directoryId?: string } | undefined;
  OfflineDocuments: undefined;
  Camera: { draftKey: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Conversation: { conversationId: string; messageSequence?: number; tab?: 'messages' | 'notes' };
  ChatThread: { threadId: string; messageSequence?: number };
  ChatDetails: { threadId: string };
  ChatFiles: { threadId: string };
  AddChatMembers: { threadId: string };
  NewChat: undefined;
  ChatSearch: undefined;
  Search: undefined;
  SearchResults: { section: 'contacts' | 'messages' | 'notes'; term: string };
  ThreadSearch: { conversationId: string };
  Automations: { tab?: 'rules' | 'templates' | 'history' } | undefined;
  AutomationOrder: undefined;
  AutomationEditor: { automationId?: string; copiedAutomationId?: string; templateKey?: string } | undefined;
  AutomationDryRun: { automation: NewAutomation };
  AutomationHistory: { automationId: string };
  AutomationRun: { runId: string };
  Course: { courseId: string };
  CourseAssignment: { courseId: string };
  CourseCompletion: { courseId: string };
  CourseProgress: { courseId: string };
  Learning: undefined;
  Lesson: { courseId: string; lessonId: string };
  CannedResponses: undefined;
  CannedResponseForm: { cannedResponseId?: string } | undefined;
  NewConversation: { contactId?: string; unverifiedEmail?: string } | undefined;
  Calendar: { day?: string } | undefined;
  Event: { eventId: string };
  NewEvent: { start?: string } | undefined;
  EditEvent: { eventId: string };
  Handover: undefined;
  Settings: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Company: undefined;
  BusinessHours: undefined;
  Attendance: { tab?: 'me' | 'team' } | undefined;
  AttendanceHistory: { memberId: string; date?: string };
  AttendanceRecord: { recordId: string };
  AttendanceCorrection: CorrectionTarget;
  AttendanceReviews: undefined;
  CheckedInMembers: undefined;
  Ticket: { ticketId: string };
  NewTicket: TicketSourceParams | undefined;
  TicketSearch: undefined;
  TicketCategories: undefined;
  TicketCategoryForm: { categoryId?: string } | undefined;
  SlaPolicies: undefined;
  Contacts: undefined;
  Contact: { contactId: string; tab?: 'overview' | 'conversations' | 'notes' };
  ContactForm: { contactId: string } | undefined;
  ContactGroup: { group: 'colleagues' | 'blocked' | 'deleted'; org?: string };
  ContactDuplicates: undefined;
  ContactImports: undefined;
  ContactImport: { importId: string };
  ContactExport: undefined;
  ContactMerge: { targetId: string; sourceId: string };
  ContactFields: undefined;
  ContactFieldForm: { fieldId: string } | undefined;
  Tags: undefined;
};

export type ScreenProps<TName extends keyof StackParams> = NativeStackScreenProps<StackParams, TName>;
