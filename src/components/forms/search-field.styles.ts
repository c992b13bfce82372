import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  box: { paddingLeft: spacing.md, borderRadius: radii.card, backgroundColor: colors.inputBackground },
  input: { minHeight: sizes.touchTarget },
}));
