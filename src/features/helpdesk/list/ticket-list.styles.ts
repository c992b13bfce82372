import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: 6,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  // The heights of the count badge and the avatar, so that a card keeps its height when it is read or selected.
  header: { minHeight: 20, marginVertical: -2 },
  footer: { minHeight: 24 },
  pills: { flexWrap: 'wrap' },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primaryFill },
}));
