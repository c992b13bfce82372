import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
