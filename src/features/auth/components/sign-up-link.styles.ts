import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  link: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xs },
}));
