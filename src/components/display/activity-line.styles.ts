import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  line: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
