import { use, useEffect, useEffectEvent } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/overlays/toast.store';
import { playFailureHaptic } from '@/infrastructure/haptics';
import type { OutboxEntry, OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import { subscribeToOutboxFailures } from '@/infrastructure/outbox/outbox-failures';

interface SendFailureToastOptions {
  /** The screen that shows a failed entry itself. One of its params is the entry's `threadId`. */
  threadRouteName: 'Conversation' | 'ChatThread';
  getMessage: (entry: OutboxEntry) => string;
  openThread: (threadId: string) => void;
}

/** Shows a toast when a queued entry of `kind` fails while its thread is not on screen. */
export function useSendFailureToast(
  kind: OutboxKind,
  { threadRouteName, getMessage, openThread }: SendFailureToastOptions,
): void {
  const { t } = useTranslation();
  const navigationContainer = use(NavigationContainerRefContext);

  const reportFailure = useEffectEvent((entry: OutboxEntry) => {
    const route = navigationContainer?.getCurrentRoute();
    const isOnScreen = route?.name === threadRouteName && Object.values(route.params ?? {}).includes(entry.threadId);
    if (isOnScreen) return playFailureHaptic();

    showToast({
      message: getMessage(entry),
      isError: true,
      action: { label: t('messaging.conflict.review'), onPress: () => openThread(entry.threadId) },
    });
  });

  useEffect(() => subscribeToOutboxFailures(kind, (entry) => reportFailure(entry)), [kind]);
}
