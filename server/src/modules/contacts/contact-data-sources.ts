import { assistantContactDataSource } from '../assistant/erasure.service.ts';
import { automationRunDataSource } from '../automations/run-contact-data.repository.ts';
import { chatContactDataSource } from '../chat/chat-erasure.repository.ts';
import { deviceCopyDataSource } from '../contact-erasures/contact-erasures.service.ts';
import { exportDataSource } from '../contact-exports/contact-exports.repository.ts';
import { importDataSource } from '../contact-imports/import-contact-data.repository.ts';
import { conversationDataSource } from '../conversations/conversation-contact-data.repository.ts';
import { thirdPartyEmailDataSource } from '../email/email-contact-data.repository.ts';
import { noteDataSource } from '../notes/note-contact-data.repository.ts';
import { notificationDataSource } from '../notifications/notification-contact-data.repository.ts';
import { ticketDataSource } from '../tickets/ticket-contact-data.repository.ts';
import { webchatDataSource } from '../webchat/webchat-contact-data.repository.ts';
import type { ContactDataSource } from './contact-data-source.ts';
import { domainEventDataSource } from './contact-history.repository.ts';

export const contactDataSources: ContactDataSource[] = [
  // One per line: every kind of record that belongs to a contact or copies a contact's data.
  conversationDataSource,
  thirdPartyEmailDataSource,
  noteDataSource,
  automationRunDataSource,
  ticketDataSource,
  chatContactDataSource,
  assistantContactDataSource,
  importDataSource,
  exportDataSource,
  notificationDataSource,
  webchatDataSource,
  domainEventDataSource,
  deviceCopyDataSource,
];
