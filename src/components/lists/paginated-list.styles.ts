import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  growing: { flexGrow: 1 },
  footer: { padding: spacing.md },
}));
