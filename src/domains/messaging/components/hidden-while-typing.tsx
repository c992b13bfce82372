import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Collapses a thread's secondary bars while the keyboard is open. They stay mounted, so their sheets stay open. */
export function HiddenWhileTyping({ children }: PropsWithChildren): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return <View style={{ display: isKeyboardVisible ? 'none' : 'flex' }}>{children}</View>;
}
