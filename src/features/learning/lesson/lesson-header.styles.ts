import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  position: { paddingLeft: spacing.sm, paddingRight: 2 },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
