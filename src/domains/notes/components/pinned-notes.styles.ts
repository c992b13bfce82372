import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  container: { justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  card: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.noteBackground },
  banner: { paddingHorizontal: spacing.lg, backgroundColor: colors.warningTint },
}));
