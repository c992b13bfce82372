import { type ReactElement, useState } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ConfirmationHost } from '@/components/overlays/confirmation-host';
import { ToastHost } from '@/components/overlays/toast-host';
import { CallBarLayout } from '@/domains/calls/components/call-bar-layout';
import { useSessionStore } from '@/domains/session/session.store';
import { CallHost } from '@/features/calls/components/call-host';
import { ChatFailureNotifier } from '@/features/chat/chat-failure-notifier';
import { ReplyFailureNotifier } from '@/features/inbox/components/reply-failure-notifier';
import { LockGate } from '@/features/lock/components/lock-gate';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './stack-navigator';
import { useNavigationTheme } from './use-navigation-theme.hook';

export function AppNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const [linking] = useState(createLinkingOptions);
  const companySwitchCount = useSessionStore((session) => session.companySwitchCount);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <CallHost>
        <LockGate>
          <CallBarLayout>
            {/* The key unmounts every screen and sheet of the previous company. */}
            <BottomSheetModalProvider key={companySwitchCount}>
              <StackNavigator />
              <ConfirmationHost />
            </BottomSheetModalProvider>
          </CallBarLayout>
        </LockGate>
      </CallHost>
      <ToastHost />
      <ReplyFailureNotifier />
      <ChatFailureNotifier />
    </NavigationContainer>
  );
}
