import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: { width: 148, backgroundColor: colors.screenBackground },
  name: { flexGrow: 1 },
}));
