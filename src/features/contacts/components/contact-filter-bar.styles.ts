import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  searchRow: { paddingLeft: spacing.lg, paddingRight: 14, paddingBottom: spacing.xs },
}));
