import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import type { FollowUpValues } from '@/domains/follow-ups/components/follow-up-form';
import { hasPendingFollowUp } from '@/domains/follow-ups/follow-up-times';
import {
  type Conversation,
  type ConversationChanges,
  markConversationRead,
  markConversationUnread,
  type Member,
} from '@/infrastructure/api/generated';
import { mutateConversations } from '../conversations.service';
import type { ActionTarget } from './conversation-changes';
import { saveUpdates } from './conversation-updates.service';

/** What closing does to a conversation that has a pending follow-up. */
export type PendingFollowUpChoice = 'snooze' | 'cancel';

function buildCloseChanges(target: ActionTarget, choice: PendingFollowUpChoice | undefined): ConversationChanges {
  const { lastSeenSequence } = target;
  if (!choice || !hasPendingFollowUp(target)) return { status: 'closed', lastSeenSequence };
  if (choice === 'snooze') return { status: 'snoozed', lastSeenSequence };
  return { status: 'closed', followUp: null, lastSeenSequence };
}

export function closeConversations(targets: ActionTarget[], choice?: PendingFollowUpChoice): void {
  const updates = targets.map((target) => ({ target, changes: buildCloseChanges(target, choice) }));
  const snoozeResult = targets.every(hasPendingFollowUp) ? 'snoozed' : 'closedOrSnoozed';
  saveUpdates(updates, (count) => t(`triage.toasts.${choice === 'snooze' ? snoozeResult : 'closed'}`, { count }));
}

export function reopenConversations(targets: ActionTarget[]): void {
  saveUpdates(
    targets.map((target) => ({ target, changes: { status: 'open' } })),
    (count) => t('triage.toasts.reopened', { count }),
  );
}

export function setFollowUps(targets: ActionTarget[], { isSnoozed, ...followUp }: FollowUpValues): void {
  const status = isSnoozed ? 'snoozed' : 'open';
  saveUpdates(
    targets.map((target) => ({ target, changes: { followUp, status, lastSeenSequence: target.lastSeenSequence } })),
    (count) => t(`triage.toasts.${isSnoozed ? 'snoozed' : 'followUpSet'}`, { count }),
  );
}

export function clearFollowUp(target: ActionTarget): void {
  const message = t(`triage.toasts.${hasPendingFollowUp(target) ? 'followUpCancelled' : 'followUpDone'}`);
  saveUpdates([{ target, changes: { followUp: null, status: 'open' } }], () => message);
}

export function assignConversations(targets: ActionTarget[], assignee: Member | null): void {
  const changes = { assigneeId: assignee?.id ?? null };
  if (targets.every(({ assigneeId }) => assigneeId === changes.assigneeId)) return;

  const optimisticValues = { assigneeName: assignee?.name ?? null };
  saveUpdates(
    targets.map((target) => ({ target, changes, optimisticValues })),
    (count) => t(`triage.toasts.${assignee ? 'assigned' : 'unassigned'}`, { count }),
  );
}

export function getSharedTagIds(targets: ActionTarget[]): string[] {
  return targets[0]?.tagIds.filter((tagId) => targets.every(({ tagIds }) => tagIds.includes(tagId))) ?? [];
}

/** Makes `tagIds` the tags that all targets share. A tag that only some of them have stays as it is. */
export function setSharedTags(targets: ActionTarget[], tagIds: string[]): void {
  const removeTagIds = getSharedTagIds(targets).filter((tagId) => !tagIds.includes(tagId));
  const updates = targets.map((target) => ({
    target,
    changes: { addTagIds: tagIds.filter((tagId) => !target.tagIds.includes(tagId)), removeTagIds },
  }));
  saveUpdates(updates, () => t('triage.toasts.tagged'));
}

export function isConversationUnread({ unreadCount, isMarkedUnread }: Conversation): boolean {
  return unreadCount > 0 || isMarkedUnread;
}

async function markAsRead({ id, lastSequence }: Conversation): Promise<void> {
  const request = markConversationRead({ path: { conversationId: id }, body: { lastReadSequence: lastSequence } });
  await mutateConversations(request, new Map([[id, { unreadCount: 0, isMarkedUnread: false }]]));
}

export async function markAsUnread(conversation: Conversation): Promise<void> {
  const request = markConversationUnread({ path: { conversationId: conversation.id } });
  await mutateConversations(request, new Map([[conversation.id, { isMarkedUnread: true }]]));
  showToast({
    message: t('triage.toasts.markedUnread'),
    action: { label: t('common.undo'), onPress: () => void markAsRead(conversation).catch(showErrorToast) },
  });
}

export function toggleUnread(conversation: Conversation): void {
  (isConversationUnread(conversation) ? markAsRead(conversation) : markAsUnread(conversation)).catch(showErrorToast);
}
