import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  disabled: { opacity: 0.45 },
}));
