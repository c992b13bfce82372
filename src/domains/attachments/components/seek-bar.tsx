import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { useStyles } from './audio-player.styles';
import { WaveformBars } from './waveform-bars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.1;

interface SeekBarProps {
  levels: number[];
  playedFraction: number;
  color: ColorName;
  onSeek: (fraction: number) => void;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

/** A waveform that seeks on a tap or at the end of a drag. */
export function SeekBar({ levels, playedFraction, color, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);

  function getTouchedFraction({ nativeEvent }: GestureResponderEvent): number {
    return clampFraction(nativeEvent.locationX / width);
  }

  function handleRelease(event: GestureResponderEvent): void {
    setDraggedFraction(null);
    onSeek(getTouchedFraction(event));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('attachments.audio.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(playedFraction * 100)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(clampFraction(playedFraction + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDraggedFraction(getTouchedFraction(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedFraction(null)}
      style={styles.seekBar}
    >
      <WaveformBars levels={levels} playedFraction={draggedFraction ?? playedFraction} color={color} />
    </View>
  );
}
