import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '@/components/layout/stack';
import { useCurrentCallStore } from '@/domains/calls/current-call.store';
import { useVisibleCalls } from '@/domains/calls/use-visible-calls.hook';
import { useEndedCallTimeout } from '../hooks/use-ended-call-timeout.hook';
import { CallScreen } from '../screens/call.screen';
import { IncomingCallScreen } from '../screens/incoming-call.screen';

/** Shows calls over the rest of the app, which stays mounted: no form or sheet loses its input to a call. */
export function CallHost({ children }: PropsWithChildren): ReactElement {
  const { call } = useCurrentCallStore();
  const { incomingCall, hasCallScreen, isFullScreen } = useVisibleCalls();
  useEndedCallTimeout(call);

  return (
    <Column isFlexible>
      <Column isFlexible collapsable={false} aria-hidden={isFullScreen}>
        {children}
      </Column>
      {call && hasCallScreen && <CallScreen call={call} />}
      {incomingCall && <IncomingCallScreen key={incomingCall.id} call={incomingCall} />}
    </Column>
  );
}
