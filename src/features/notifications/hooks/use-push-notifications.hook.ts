import { useEffect } from 'react';
import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { AppState } from 'react-native';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { PushMessage } from '@/infrastructure/api/generated';
import { zPushMessage } from '@/infrastructure/api/generated/zod.gen';
import { runWhenUnlocked } from '@/infrastructure/lock/app-lock.store';
import { combineCleanups } from '@/infrastructure/session-service';
import { isTargetOnScreen, openNotification } from '../notification-navigation';
import { showPush } from '../notification-scheduler';
import { NOTIFICATION_DEFINITIONS } from '../notification-types';

const tapDataSchema = zPushMessage.pick({ type: true, entityId: true });

/** Shows pushes and opens tapped ones. Call it from the stack's first screen, which stays mounted while signed in. */
export function usePushNotifications(): void {
  const navigation = useAppNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    function handlePush(message: PushMessage): void {
      const isShownInApp =
        NOTIFICATION_DEFINITIONS[message.type].isBackgroundOnly ?? isTargetOnScreen(navigation, message);
      if (AppState.currentState !== 'active' || !isShownInApp) void showPush(message);
    }

    function handleTap(data: unknown): void {
      const result = tapDataSchema.safeParse(data);
      if (!result.success) return;
      runWhenUnlocked(() => {
        dismissSheets();
        openNotification(navigation, result.data);
      });
    }

    const { pushGateway, localNotifier } = getAdapters();
    return combineCleanups(pushGateway.onReceive(handlePush), localNotifier.onTap(handleTap));
  }, [navigation, dismissSheets]);
}
