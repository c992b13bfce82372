import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  // Two and a half rows: it fits above a small phone's keyboard, and the cut row shows that it scrolls.
  list: { maxHeight: 150, flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
