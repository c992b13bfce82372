import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.border },
  footerBackground: { backgroundColor: colors.surface },
}));
