import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { alignSelf: 'center', alignItems: 'center', gap: 6, maxWidth: '82%', marginTop: spacing.md },
}));
