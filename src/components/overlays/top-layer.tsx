import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Also covers the share sheet, pickers and full-screen video, which iOS presents above the root view. */
export function TopLayer({ children }: PropsWithChildren): ReactNode {
  return Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
}
