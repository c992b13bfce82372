import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { retryOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { FailureAction, FailureNotice } from './failure-notice';

/** Goes under a failed outbox entry: why it failed, Retry and Discard. */
export function SendFailureActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const reason = entry.error && entry.error.code !== 'network_error' ? t(`errors.${entry.error.code}`) : undefined;

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('messaging.discard.title'),
      message: t('messaging.discard.message'),
      confirmLabel: t('messaging.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeOutboxEntry(entry.id);
  }

  return (
    <FailureNotice title={t('messaging.status.failed')} reason={reason}>
      <FailureAction label={t('common.retry')} onPress={() => void retryOutboxEntry(entry)} />
      <FailureAction label={t('common.discard')} isSecondary onPress={() => void discardEntry()} />
    </FailureNotice>
  );
}
