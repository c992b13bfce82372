import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  content: { gap: spacing.lg, padding: spacing.lg },
  // Rows bring their own gutters, so that their pressed state reaches the screen's edges.
  rows: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
}));
