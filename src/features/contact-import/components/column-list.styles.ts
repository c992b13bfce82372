import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  // Unlike a Pill, it wraps: a custom field's name can be long.
  target: {
    maxWidth: '44%',
    textAlign: 'center',
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  ignoredTarget: { backgroundColor: colors.neutralTint },
}));
