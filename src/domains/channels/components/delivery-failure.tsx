import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast } from '@/components/overlays/toast.store';
import { FailureAction, FailureNotice } from '@/domains/messaging/components/failure-notice';
import type { DeliveryFailureReason } from '@/infrastructure/api/generated';
import { getDeliveryFailureTitle } from '../delivery-failure-title';

interface DeliveryFailureProps {
  reason: DeliveryFailureReason;
  onRetry: () => Promise<void>;
}

/** Goes under a reply that the server stored but its channel did not deliver. */
export function DeliveryFailure({ reason, onRetry }: DeliveryFailureProps): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, startRetry] = useTransition();
  const isUnconfirmed = reason === 'unconfirmed';

  async function retryDelivery(): Promise<void> {
    const canSend =
      !isUnconfirmed ||
      (await requestConfirmation({
        title: t('channels.resend.title'),
        message: t('channels.resend.message'),
        confirmLabel: t('channels.resend.confirm'),
      }));
    if (canSend) startRetry(() => onRetry().catch(showErrorToast));
  }

  return (
    <FailureNotice title={getDeliveryFailureTitle(t, reason)} reason={t(`channels.failureReasons.${reason}`)}>
      <FailureAction
        label={t(isRetrying ? 'messaging.status.sending' : 'common.retry')}
        isDisabled={isRetrying}
        onPress={() => void retryDelivery()}
      />
    </FailureNotice>
  );
}
