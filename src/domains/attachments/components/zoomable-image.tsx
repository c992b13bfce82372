import type { ReactElement } from 'react';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '@/styles/tokens';
import { INITIAL_ZOOM, panZoom, scaleZoom } from '../zoom';
import { useStyles } from './file-preview.styles';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Width divided by height; it keeps the picture's edges from being dragged into the viewport. */
  aspectRatio: number | undefined;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label, aspectRatio, onError }: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const viewport = useSharedValue({ width: 1, height: 1, aspectRatio: 1 });
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, viewport.get()));
  });
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(
        withTiming(scaleZoom(zoom.get(), scale, { x, y }, viewport.get()), { duration: TRANSITION_DURATION_MS }),
      );
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ ...layout, aspectRatio: aspectRatio ?? layout.width / layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.media, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onError={() => onError()}
            style={styles.media}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
