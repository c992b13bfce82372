import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // As tall as the chips that replace it, so that the list does not move under the first tap.
  selection: { justifyContent: 'center', minHeight: 52 },
  hint: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
