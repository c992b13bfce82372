import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  tabHeader: { minHeight: 56, paddingVertical: spacing.xs, paddingLeft: spacing.lg, paddingRight: 14 },
  detailHeader: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: 14 },
}));
