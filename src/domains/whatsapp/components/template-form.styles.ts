import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.successTint },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
