import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  // Clears the field's label, so that the chip lines up with the input.
  labelChip: { paddingTop: 29 },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
}));
