import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.screenBackground },
  // Widens ListRow's padding, which suits a card, to the screen's gutter.
  row: { paddingHorizontal: 2 },
  footer: { padding: spacing.lg },
}));
