import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useCardListStyles = createStyleHook(() => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));
