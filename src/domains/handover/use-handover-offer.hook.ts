import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/overlays/toast.store';
import { useCacheStore } from '@/infrastructure/cache/cache.store';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { useAppNavigation } from '../routes/use-app-navigation.hook';
import { useHasRole } from '../session/session.store';
import { handoverOfferQuery } from './handover-query';

/** Returns the function to call after a check-out. It returns at once, and opens the handover if one is needed. */
export function useHandoverOffer(): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasInbox = useHasRole('agent');
  const openHandover = (): void => navigation.navigate('Handover');

  async function offerHandover(): Promise<void> {
    const controller = getQueryController(handoverOfferQuery);
    await controller.refetch();
    if (useCacheStore.getState()[handoverOfferQuery.key]?.error) {
      return showToast({
        message: t('handover.offerFailed'),
        isError: true,
        action: { label: t('common.retry'), onPress: openHandover },
      });
    }

    const offer = controller.getData();
    if (!offer || offer.items.length === 0) return;
    const count = offer.items.length;
    if (offer.colleagueIds.length === 0) return showToast({ message: t('handover.nobodyToTakeOver', { count }) });
    if (navigation.isFocused()) return openHandover();
    showToast({
      message: t('handover.summary', { count }),
      action: { label: t('handover.title'), onPress: openHandover },
    });
  }

  return () => {
    if (hasInbox) void offerHandover();
  };
}
