import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  slot: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  skeleton: { flex: 1, overflow: 'hidden' },
}));
