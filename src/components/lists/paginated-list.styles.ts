import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  emptyState: { minHeight: 420 },
  footer: { padding: spacing.md },
}));
