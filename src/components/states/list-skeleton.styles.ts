import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { paddingTop: spacing.md, paddingLeft: spacing.lg },
  lines: { paddingTop: spacing.xs, paddingBottom: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
