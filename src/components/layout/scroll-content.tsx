import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../lists/use-refresh-control.hook';
import { useStyles } from './scroll-content.styles';

// Leaves room for the field's error text and for a screen footer.
const FOCUSED_FIELD_OFFSET = 110;

export interface ScrollContentProps extends PropsWithChildren {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling body, with gutters. It scrolls the focused field above the keyboard. */
export function ScrollContent({ ref, onRefresh, children }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // A hardware keyboard must be able to scroll content that has no control, such as a lesson.
      tabIndex={0}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
