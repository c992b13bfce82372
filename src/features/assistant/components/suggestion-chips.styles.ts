import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    // Covers the composer's top border, so that the chips lie on the thread's background.
    marginTop: -1,
    // Aligns the first chip with the bubbles, whose gutter is narrower than ChipRow's.
    marginLeft: spacing.md - spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.screenBackground,
  },
}));
