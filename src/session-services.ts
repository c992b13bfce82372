import { appLockService } from '@/domains/account/app-lock.service';
import { attachmentsService } from '@/domains/attachments/attachments-session.service';
import { callsService } from '@/domains/calls/calls-session.service';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { memberPhotosService } from '@/domains/members/member-photos.service';
import { draftsService } from '@/domains/messaging/drafts.store';
import { noteOutboxKind } from '@/domains/notes/notes.service';
import { profileSyncService } from '@/domains/session/profile-sync.service';
import { erasureSyncService } from '@/features/contacts/erasure/erasure-sync.service';
import { documentRevalidationService } from '@/features/documents/document-revalidation.service';
import { ticketCommentOutboxKind } from '@/features/helpdesk/thread/comments.service';
import { chatRealtimeService } from '@/features/chat/chat-realtime.service';
import { inboxRealtimeService } from '@/features/inbox/inbox-realtime.service';
import { replyOutboxKind } from '@/features/inbox/replies.service';
import { deviceRegistrationService } from '@/features/notifications/device-registration.service';
import { remindersService } from '@/features/notifications/reminders.service';
import { deviceDescriptionService } from '@/features/settings/devices.service';
import { cacheService } from '@/infrastructure/cache/cache.service';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import type { OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import { socketService } from '@/infrastructure/realtime/socket.service';
import type { SessionService } from '@/infrastructure/session-service';

const outboxKinds: OutboxKind[] = [
  // Each kind of write that can be queued offline.
  replyOutboxKind,
  noteOutboxKind,
  chatMessageOutboxKind,
  ticketCommentOutboxKind,
];

/** Started in this order when a member signs in, and stopped when the session ends. */
export const sessionServices: SessionService[] = [
  appLockService,
  cacheService,
  draftsService,
  createOutboxService(outboxKinds),
  attachmentsService,
  documentRevalidationService,
  profileSyncService,
  memberPhotosService,
  deviceDescriptionService,
  deviceRegistrationService,
  remindersService,
  erasureSyncService,
  callsService,
  inboxRealtimeService,
  chatRealtimeService,
  // Last, so that every listener is registered before the first event.
  socketService,
];
