import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  label: { marginBottom: 2 },
  detail: { justifyContent: 'space-between', paddingVertical: spacing.xs },
}));
