import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  monthButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  todayButton: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
