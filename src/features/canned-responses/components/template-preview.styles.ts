import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.primaryTint },
}));
