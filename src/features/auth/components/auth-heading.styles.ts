import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  logo: { width: 64, height: 64, marginBottom: spacing.md },
}));
