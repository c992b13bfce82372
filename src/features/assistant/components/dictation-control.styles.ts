import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  status: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
