import { subMinutes } from 'date-fns';
import { type Context, type RequestContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { selectNotifications } from '../notifications/notification-list.repository.ts';
import { listVisibleTypes, type NotificationType } from '../notifications/notification-types.ts';
import { findDigestCategory } from './digest-types.ts';
import { createDigestMail } from './digest.mail.ts';
import {
  dequeueDueNotifications,
  type DigestCutoffs,
  type DigestRecipient,
  findDigestRecipient,
  findDigestSettings,
  selectMembersWithDueDigest,
  upsertDigestSettings,
} from './digests.repository.ts';
import type { DigestSettings } from './digests.schemas.ts';

const UNREAD_DELAY_MINUTES = 10;
const MIN_INTERVAL_MINUTES = 60;

export async function getDigestSettings(context: RequestContext): Promise<DigestSettings> {
  return (await findDigestSettings(context)) ?? { isEnabled: true };
}

export function updateDigestSettings(context: RequestContext, settings: DigestSettings): Promise<DigestSettings> {
  emitResourceChanged(context, getMemberRoom(context.actor.id), { resource: 'notification_prefs' });
  return upsertDigestSettings(context, context.actor.id, settings);
}

function listSubscribedTypes(recipient: DigestRecipient): NotificationType[] {
  return listVisibleTypes(recipient).filter((type) => {
    const category = findDigestCategory(type);
    return category !== undefined && recipient[category];
  });
}

async function enqueueDigest(context: Context, memberId: string, cutoffs: DigestCutoffs): Promise<void> {
  // The row lock serializes instances, and the second one sees the time that the first has stored.
  const { isEnabled, lastSentAt } = await upsertDigestSettings(context, memberId, {});
  if (lastSentAt && lastSentAt > cutoffs.lastSentAt) return;

  // Dequeued even when nothing is sent, so that turning the digest on does not mail a backlog.
  const notificationIds = await dequeueDueNotifications(context, memberId, cutoffs);
  const recipient = isEnabled ? await findDigestRecipient(context, memberId) : undefined;
  if (!recipient) return;

  const notifications = await selectNotifications(context, notificationIds, listSubscribedTypes(recipient));
  if (notifications.length === 0) return;
  await enqueueMail(context, recipient, createDigestMail(context.config, recipient, notifications));
  await upsertDigestSettings(context, memberId, { lastSentAt: context.clock.now() });
}

/** Safe to run on several instances at once. A member whose digest fails is selected again by the next call. */
export async function enqueueDueDigests(runtime: Runtime): Promise<void> {
  const now = runtime.clock.now();
  const cutoffs = {
    pendingSince: subMinutes(now, UNREAD_DELAY_MINUTES),
    lastSentAt: subMinutes(now, MIN_INTERVAL_MINUTES),
  };
  for (const { companyId, memberId } of await selectMembersWithDueDigest(runtime, cutoffs)) {
    try {
      const scope = { companyId, actor: SYSTEM_ACTOR };
      await runInTransaction(runtime, scope, (context) => enqueueDigest(context, memberId, cutoffs));
    } catch (error) {
      runtime.logger.error({ err: error, memberId }, 'Digest failed');
    }
  }
}
