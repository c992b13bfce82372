import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  cards: { width: '88%', paddingLeft: spacing.md, paddingTop: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
