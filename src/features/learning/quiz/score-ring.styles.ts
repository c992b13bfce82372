import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  ring: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.md },
  score: { position: 'absolute' },
}));
