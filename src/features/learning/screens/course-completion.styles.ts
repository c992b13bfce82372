import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  message: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
