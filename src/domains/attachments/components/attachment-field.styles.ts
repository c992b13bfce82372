import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  summary: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  addButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
}));
