import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  candidate: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
