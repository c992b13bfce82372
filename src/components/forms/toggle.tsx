import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { TRANSITION_DURATION_MS } from '@/styles/tokens';
import { Touchable } from '../controls/touchable';
import { useStyles } from './toggle.styles';

const THUMB_OFFSET_POINTS = 18;

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch that has the theme's colours and the same size on both platforms. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET_POINTS : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={handlePress} style={styles.touchTarget}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
