import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  privacyNotice: { justifyContent: 'center', padding: spacing.md, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  highlight: { top: -spacing.md / 2, bottom: spacing.md / 2 },
  heading: { paddingTop: spacing.xs, marginBottom: -spacing.xs },
  emptyState: { minHeight: 300 },
  skeleton: { gap: spacing.md, padding: spacing.lg },
}));
