import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';

/** Asks first, since the outbox entry is the only copy of its text and files. */
export async function discardEntry(entryId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('messaging.discard.title'),
    message: t('messaging.discard.message'),
    confirmLabel: t('messaging.discard.confirm'),
    isDestructive: true,
  });
  if (isConfirmed) await removeOutboxEntry(entryId);
}
