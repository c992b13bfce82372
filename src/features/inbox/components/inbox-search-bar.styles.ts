import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  bar: { paddingLeft: spacing.lg, paddingRight: 14, paddingBottom: spacing.xs },
}));
