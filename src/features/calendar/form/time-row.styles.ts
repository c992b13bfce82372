import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  row: { flexWrap: 'wrap', paddingHorizontal: 14, paddingVertical: spacing.xs },
  label: { flexGrow: 1 },
}));
