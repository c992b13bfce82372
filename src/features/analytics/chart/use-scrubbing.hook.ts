import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { ChartScale } from './chart-geometry';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

interface Scrubbing {
  /** The day under the finger, during a horizontal drag. */
  scrubbedIndex: number | null;
  scrubGesture: PanGesture;
}

/** A vertical drag fails the gesture, so that the screen still scrolls over the chart. */
export function useScrubbing(scale: ChartScale, onRelease?: (index: number) => void): Scrubbing {
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);

  function handleMove({ x }: { x: number }): void {
    const index = scale.getNearestIndex(x);
    if (index !== scrubbedIndex) playSelectionHaptic();
    setScrubbedIndex(index);
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(handleMove)
    .onUpdate(handleMove)
    .onEnd(({ x }, isCompleted) => {
      setScrubbedIndex(null);
      if (isCompleted) onRelease?.(scale.getNearestIndex(x));
    });
  return { scrubbedIndex, scrubGesture };
}
