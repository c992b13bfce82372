import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  gutters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  stepper: { paddingHorizontal: 14, paddingBottom: 6 },
  listHeader: { paddingVertical: spacing.sm },
}));
