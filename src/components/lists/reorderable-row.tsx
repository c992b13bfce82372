import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '../controls/icon-button';
import { Column } from '../layout/stack';
import { useStyles } from './reorderable-row.styles';

// Below a scroll view's threshold, so that the drag begins before a scroll does.
const DRAG_THRESHOLD_POINTS = 4;

interface ReorderableRowProps extends PropsWithChildren {
  /** Without it, the row has no handle. */
  handleLabel: string | undefined;
  hasDivider: boolean;
  isDragged: boolean;
  offset: number;
  onMeasure: (height: number) => void;
  onDrag: (distance: number) => void;
  /** A cancelled drag has the distance 0. */
  onDrop: (distance: number) => void;
  onPressHandle: () => void;
}

export function ReorderableRow({
  handleLabel,
  hasDivider,
  isDragged,
  offset,
  onMeasure,
  onDrag,
  onDrop,
  onPressHandle,
  children,
}: ReorderableRowProps): ReactElement {
  const styles = useStyles();
  const dragDistance = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() + offset }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .onUpdate(({ translationY }) => {
      dragDistance.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragDistance.set(0);
      onDrop(isCompleted ? translationY : 0);
    });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.dragged, positionStyle]}
    >
      {hasDivider && <View style={styles.divider} />}
      <Column isFlexible>{children}</Column>
      {handleLabel !== undefined && (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handle}>
            <IconButton variant="muted" icon="reorder-two" label={handleLabel} onPress={onPressHandle} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}
