import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  row: { gap: 10, paddingVertical: spacing.xs },
  texts: { flexShrink: 1 },
}));
