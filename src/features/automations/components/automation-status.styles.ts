import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  lastRun: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  fixButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
