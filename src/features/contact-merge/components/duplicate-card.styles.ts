import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  section: { paddingHorizontal: 14, paddingVertical: spacing.md },
}));
