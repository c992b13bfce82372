import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { retryOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { discardEntry } from '../discard-entry';
import { FailureAction, FailureNotice } from './failure-notice';

/** Goes under a failed outbox entry: why it failed, Retry and Discard. */
export function SendFailureActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const reason = entry.error && entry.error.code !== 'network_error' ? t(`errors.${entry.error.code}`) : undefined;

  return (
    <FailureNotice title={t('messaging.status.failed')} reason={reason}>
      <FailureAction label={t('common.retry')} onPress={() => void retryOutboxEntry(entry)} />
      <FailureAction label={t('common.discard')} isSecondary onPress={() => void discardEntry(entry.id)} />
    </FailureNotice>
  );
}
