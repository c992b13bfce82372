import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  box: { paddingLeft: spacing.md, borderRadius: radii.card, backgroundColor: colors.inputBackground },
  // With text, the clear button fills this space.
  emptyBox: { paddingRight: spacing.md },
  input: { minHeight: sizes.touchTarget },
}));
