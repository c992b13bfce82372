import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
