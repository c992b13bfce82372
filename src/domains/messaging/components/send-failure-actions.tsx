import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { retryOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { useStyles } from './send-failure-actions.styles';

/** Goes under a failed outbox entry: why it failed, Retry and Discard. */
export function SendFailureActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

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
    <Column align="flex-end">
      <Row gap="xs">
        <Icon name="alert-circle" size={14} color="danger" />
        <AppText variant="caption" color="danger">
          {t('messaging.status.failed')}
        </AppText>
        <Touchable onPress={() => void retryOutboxEntry(entry)} style={styles.action}>
          <AppText variant="caption" weight="bold" color="danger">
            {t('common.retry')}
          </AppText>
        </Touchable>
        <Touchable onPress={() => void discardEntry()} style={styles.action}>
          <AppText variant="caption" weight="bold" color="textMuted">
            {t('common.discard')}
          </AppText>
        </Touchable>
      </Row>
      {entry.error && entry.error.code !== 'network_error' && (
        <AppText variant="caption" color="textMuted" style={styles.reason}>
          {t(`errors.${entry.error.code}`)}
        </AppText>
      )}
    </Column>
  );
}
