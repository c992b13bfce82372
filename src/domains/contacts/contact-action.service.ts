import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

/** Awaits a write to one or more contacts and shows its outcome in a toast. Resolves to whether it succeeded. */
export async function runContactAction(
  request: Promise<{ data: unknown }>,
  successMessage: string,
  undoAction?: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await runMutation({ request, changes: { resource: 'contact' } });
    showToast({
      message: successMessage,
      action: undoAction && { label: t('common.undo'), onPress: () => void undoAction() },
    });
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
