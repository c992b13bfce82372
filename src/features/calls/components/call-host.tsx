import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenTopOffsetContext } from '@/components/layout/screen-top-offset';
import { Column } from '@/components/layout/stack';
import { useCurrentCallStore } from '@/domains/calls/current-call.store';
import { useVisibleCalls } from '@/domains/calls/use-visible-calls.hook';
import { useEndedCallTimeout } from '../hooks/use-ended-call-timeout.hook';
import { CallScreen } from '../screens/call.screen';
import { IncomingCallScreen } from '../screens/incoming-call.screen';
import { CallBar } from './call-bar';
import { CALL_BAR_HEIGHT } from './call-bar.styles';

/** Shows calls over the rest of the app, which stays mounted: no form or sheet loses its input to a call. */
export function CallHost({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const { call } = useCurrentCallStore();
  const { incomingCall, hasBar, hasCallScreen, isFullScreen } = useVisibleCalls();
  useEndedCallTimeout(call);

  // The bar covers the status bar, so the screens below it need no top inset.
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <Column isFlexible>
      <Column isFlexible collapsable={false} aria-hidden={isFullScreen}>
        {call && hasBar && <CallBar call={call} />}
        <SafeAreaInsetsContext value={contentInsets}>
          <ScreenTopOffsetContext value={hasBar ? insets.top + CALL_BAR_HEIGHT : 0}>
            <Column isFlexible>{children}</Column>
          </ScreenTopOffsetContext>
        </SafeAreaInsetsContext>
      </Column>
      {call && hasCallScreen && <CallScreen call={call} />}
      {incomingCall && <IncomingCallScreen key={incomingCall.id} call={incomingCall} />}
    </Column>
  );
}
