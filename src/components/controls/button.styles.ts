import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.primaryTint },
  destructive: { backgroundColor: colors.dangerTint },
  text: {},
  destructiveText: {},
  disabled: { opacity: 0.45 },
  flexible: { flex: 1 },
}));
