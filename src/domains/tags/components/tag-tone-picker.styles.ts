import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget, height: sizes.touchTarget },
}));
