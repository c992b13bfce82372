import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  value: { minHeight: sizes.button },
}));
