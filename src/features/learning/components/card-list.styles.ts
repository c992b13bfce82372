import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  separator: { height: spacing.sm },
}));
