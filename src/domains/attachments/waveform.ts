export const WAVEFORM_BAR_COUNT = 24;

const SILENCE_DECIBELS = -50;

/** Converts the recorder's metering, in dBFS, to a level from 0 to 100. */
export function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)) * 100);
}

/** Returns one level per bar: the peak of its share of `levels`. */
export function resampleLevels(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_bar, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
}
