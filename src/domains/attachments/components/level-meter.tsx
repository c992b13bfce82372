import type { ReactElement } from 'react';
import { WAVEFORM_BAR_COUNT } from '../waveform';
import { WaveformBars } from './waveform-bars';

const SILENT_LEVELS = new Array<number>(WAVEFORM_BAR_COUNT).fill(0);

/** Draws the most recent of a running recording's `levels`. */
export function LevelMeter({ levels }: { levels: number[] }): ReactElement {
  const recentLevels = [...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT);
  return <WaveformBars levels={recentLevels} playedFraction={1} color="primary" />;
}
