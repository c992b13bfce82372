import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.screenBackground },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
  footer: { padding: spacing.md },
}));
