import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  banner: { paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.card },
  message: { minWidth: 0, paddingVertical: 10 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
