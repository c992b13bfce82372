import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  thread: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
}));
