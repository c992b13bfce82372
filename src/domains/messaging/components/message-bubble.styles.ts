import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  outgoingRow: { alignItems: 'flex-end' },
  groupedRow: { paddingTop: 3 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.bubble,
  },
  incoming: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primaryFill },
  unsent: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primaryTint },
  failed: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.dangerTint },
  deleted: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  pressed: { opacity: 0.85 },
  quote: { marginTop: spacing.xs, marginBottom: 6 },
  caption: { justifyContent: 'flex-end' },
  captionText: { fontSize: 11 },
}));
