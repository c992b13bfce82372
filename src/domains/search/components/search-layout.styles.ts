import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  header: { paddingTop: 6, paddingBottom: spacing.sm, paddingLeft: spacing.lg },
  cancelButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
}));
