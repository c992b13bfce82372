import { type ReactElement, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './row-highlight.styles';

const HIGHLIGHT_OPACITY = 0.2;
const HIGHLIGHT_DURATION_MS = 3000;

/** A band behind a row that fades out. */
export function RowHighlight({ style }: { style?: ViewStyle }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(HIGHLIGHT_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reduced motion skips the fade, but must not skip the delay.
  useEffect(() => opacity.set(withDelay(HIGHLIGHT_DURATION_MS, withTiming(0), ReduceMotion.Never)), [opacity]);

  return <Animated.View style={[styles.highlight, style, animatedStyle]} />;
}
