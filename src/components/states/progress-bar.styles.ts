import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  bar: { height: 5, overflow: 'hidden', borderRadius: radii.full },
  track: { position: 'absolute', width: '100%', height: '100%', opacity: 0.18 },
  fill: { height: '100%', borderRadius: radii.full },
}));
