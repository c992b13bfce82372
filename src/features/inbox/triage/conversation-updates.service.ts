import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import {
  type Conversation,
  type ConversationChanges,
  type SkippedConversation,
  updateConversations,
} from '@/infrastructure/api/generated';
import { mutateConversations } from '../conversations.service';
import { type ActionTarget, getOptimisticValues, invertChanges } from './conversation-changes';

interface TargetUpdate {
  target: ActionTarget;
  changes: ConversationChanges;
  /** Displayed values that `changes` does not contain. */
  optimisticValues?: Partial<Conversation>;
}

async function sendUpdates(updates: TargetUpdate[]): Promise<SkippedConversation[]> {
  const body = { updates: updates.map(({ target, changes }) => ({ id: target.id, changes })) };
  const valuesById = new Map(
    updates.map(({ target, changes, optimisticValues }) => [
      target.id,
      { ...getOptimisticValues(target, changes), ...optimisticValues },
    ]),
  );
  return (await mutateConversations(updateConversations({ body }), valuesById)).skipped;
}

async function undoUpdates(updates: TargetUpdate[]): Promise<void> {
  const [firstSkipped] = await sendUpdates(
    updates.map(({ target, changes }) => ({
      target,
      changes: invertChanges(target, changes),
      optimisticValues: { assigneeName: target.assigneeName, tagIds: target.tagIds },
    })),
  );
  if (firstSkipped) showToast({ message: t(`errors.${firstSkipped.conflict}`), isError: true });
}

function showResultToast(
  updates: TargetUpdate[],
  skipped: SkippedConversation[],
  getMessage: (updatedCount: number) => string,
): void {
  const appliedUpdates = updates.filter(({ target }) => !skipped.some(({ id }) => id === target.id));
  const action = { label: t('common.undo'), onPress: () => void undoUpdates(appliedUpdates).catch(showErrorToast) };
  const message = getMessage(appliedUpdates.length);
  const [firstSkipped] = skipped;
  if (!firstSkipped) return showToast({ message, action });
  if (updates.length === 1) return showToast({ message: t(`errors.${firstSkipped.conflict}`), isError: true });

  const skippedMessage = t('triage.toasts.skipped', { count: skipped.length });
  if (appliedUpdates.length === 0) return showToast({ message: skippedMessage, isError: true });
  showToast({ message: `${message}. ${skippedMessage}`, isError: true, action });
}

/** Shows the updates at once, saves them, and reports the result in a toast with Undo. */
export function saveUpdates(updates: TargetUpdate[], getMessage: (updatedCount: number) => string): void {
  sendUpdates(updates).then((skipped) => showResultToast(updates, skipped, getMessage), showErrorToast);
}
