import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  tiles: { flexWrap: 'wrap' },
  // Four tiles share a line, unless a name needs more width.
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '22%',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
