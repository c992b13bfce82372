import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  summary: { minHeight: sizes.touchTarget },
  texts: { flexShrink: 1 },
}));
