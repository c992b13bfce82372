import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryTint },
  unreadDot: {
    width: 12,
    height: 12,
    marginRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
  content: {
    gap: 2,
    minHeight: 61,
    paddingRight: spacing.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pills: { flexWrap: 'wrap' },
  footer: { minHeight: 24, marginTop: 2 },
}));
