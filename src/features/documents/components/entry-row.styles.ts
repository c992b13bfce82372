import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const ICON_SIZE = 42;

export const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  chevron: { paddingRight: spacing.md },
  divider: { height: 1, marginLeft: spacing.lg + ICON_SIZE + spacing.md, backgroundColor: colors.border },
  sectionLabel: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
