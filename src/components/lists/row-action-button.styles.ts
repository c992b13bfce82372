import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
}));
