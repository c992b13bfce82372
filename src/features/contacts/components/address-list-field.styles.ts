import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  menuButton: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
}));
