import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  header: { padding: spacing.sm, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.sm },
}));
