import { type ReactElement, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScrollContent, type ScrollContentProps } from './scroll-content';

/** The scrolling body of a tab's root screen. A press on the selected tab scrolls it to the top. */
export function TabScrollContent(props: Omit<ScrollContentProps, 'ref'>): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  return <ScrollContent {...props} ref={scrollViewRef} />;
}
