import type { TFunction } from 'i18next';
import type { DeliveryFailureReason } from '@/infrastructure/api/generated';

export function getDeliveryFailureTitle(t: TFunction, reason: DeliveryFailureReason): string {
  return t(reason === 'unconfirmed' ? 'channels.deliveryUnconfirmed' : 'channels.notDelivered');
}
