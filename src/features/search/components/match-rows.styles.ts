import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  content: { minHeight: 66, justifyContent: 'center', paddingVertical: spacing.sm, paddingRight: spacing.lg },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  noteCard: {
    gap: 6,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.noteBackground,
  },
}));
