import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenTopOffsetContext } from '@/components/layout/screen-top-offset';
import { Column } from '@/components/layout/stack';
import { useCurrentCallStore } from '../current-call.store';
import { CallBar } from './call-bar';
import { CALL_BAR_HEIGHT } from './call-bar.styles';

/** Fills the window, and puts the bar of a minimized call above its children. */
export function CallBarLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const minimizedCall = useCurrentCallStore(({ call }) => (call?.isMinimized ? call : null));
  const hasBar = minimizedCall !== null;

  // The bar covers the status bar, so the screens below it need no top inset.
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <Column isFlexible>
      {minimizedCall && <CallBar call={minimizedCall} />}
      <SafeAreaInsetsContext value={contentInsets}>
        <ScreenTopOffsetContext value={hasBar ? insets.top + CALL_BAR_HEIGHT : 0}>
          <Column isFlexible>{children}</Column>
        </ScreenTopOffsetContext>
      </SafeAreaInsetsContext>
    </Column>
  );
}
