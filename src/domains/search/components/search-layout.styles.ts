import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  header: { minHeight: 56, paddingLeft: spacing.lg },
  cancelButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
}));
