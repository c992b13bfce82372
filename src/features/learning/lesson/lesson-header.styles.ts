import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  position: { paddingHorizontal: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
