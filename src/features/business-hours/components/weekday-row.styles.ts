import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  row: { minHeight: 52, paddingLeft: 14, paddingVertical: spacing.xs },
  name: { marginLeft: spacing.xs },
  closed: { paddingRight: 14 },
}));
