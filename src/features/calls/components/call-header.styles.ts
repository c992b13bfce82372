import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: 68, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  side: { width: sizes.touchTarget },
  titleBox: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
    backgroundColor: colors.callScrim,
  },
}));
