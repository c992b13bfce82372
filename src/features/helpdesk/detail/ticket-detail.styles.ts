import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  resolveButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
  resolvePill: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
  summary: { gap: 6, paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  gutters: { paddingHorizontal: spacing.lg },
  pills: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // A step grows beyond its equal share when its label needs the width.
  step: { flexGrow: 1, flexShrink: 1, minWidth: '16%' },
  stepBar: { height: 5, borderRadius: radii.full, backgroundColor: colors.inputBackground },
  reachedStepBar: { backgroundColor: colors.primaryFill },
  excerpt: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.borderStrong },
  sharedContent: { padding: 14 },
  outcomeBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
