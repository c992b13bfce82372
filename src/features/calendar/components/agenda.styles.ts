import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.screenBackground },
  footer: { padding: spacing.lg },
}));
