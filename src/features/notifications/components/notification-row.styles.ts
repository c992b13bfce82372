import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingTop: spacing.md, paddingLeft: spacing.lg },
  content: { paddingRight: spacing.lg, paddingBottom: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
  unreadDot: { width: 10, height: 10, marginRight: 5, borderRadius: radii.full, backgroundColor: colors.primaryFill },
}));
