import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { gap: spacing.lg, padding: spacing.lg, paddingVertical: spacing.xl },
}));
