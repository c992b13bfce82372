import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { TRANSITION_DURATION_MS } from '@/styles/tokens';

const ACTIVATION_DISTANCE_POINTS = 16;
const SWIPE_DISTANCE_POINTS = 48;

interface SwipeAreaProps extends PropsWithChildren {
  /** A swipe to the left is 1: later. */
  onSwipe: (direction: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
}

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .failOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE_POINTS;
      // The new content enters from the opposite side.
      const startOffset = isSwipe ? -offset.get() : offset.get();
      offset.set(
        withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, { duration: TRANSITION_DURATION_MS })),
      );
      if (!isSwipe) return;
      playSelectionHaptic();
      onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
