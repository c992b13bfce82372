import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  quote: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    borderRadius: 6,
    backgroundColor: colors.inputBackground,
  },
  onFill: { borderLeftColor: colors.toastAction, backgroundColor: colors.onFillTint },
}));
