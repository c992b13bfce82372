import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
