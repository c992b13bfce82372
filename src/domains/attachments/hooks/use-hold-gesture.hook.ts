import { useState } from 'react';
import type { ViewProps } from 'react-native';

const MIN_HOLD_DURATION_MS = 400;
const CANCEL_DISTANCE_POINTS = 96;

interface HoldGestureOptions {
  onStart: () => void;
  /** Called when the finger lifts after a hold. A tap, or a touch that the system takes over, ends without it. */
  onRelease: () => void;
  /** Called when the finger slides to the left. */
  onCancel: () => void;
}

export function useHoldGesture({ onStart, onRelease, onCancel }: HoldGestureOptions): {
  isHeld: boolean;
  responderProps: ViewProps;
} {
  const [origin, setOrigin] = useState<{ pageX: number; timestamp: number } | null>(null);

  return {
    isHeld: origin !== null,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent: { pageX, timestamp } }) => {
        setOrigin({ pageX, timestamp });
        onStart();
      },
      onResponderMove: ({ nativeEvent: { pageX } }) => {
        if (!origin || origin.pageX - pageX < CANCEL_DISTANCE_POINTS) return;
        setOrigin(null);
        onCancel();
      },
      onResponderRelease: ({ nativeEvent: { timestamp } }) => {
        setOrigin(null);
        if (origin && timestamp - origin.timestamp >= MIN_HOLD_DURATION_MS) onRelease();
      },
      onResponderTerminate: () => setOrigin(null),
    },
  };
}
