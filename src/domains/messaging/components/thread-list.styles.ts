import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  content: { paddingVertical: spacing.md },
  jumpButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
