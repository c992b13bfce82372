import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { flex: 1, overflow: 'hidden', paddingHorizontal: 10, paddingVertical: 6, borderRadius: spacing.sm },
  narrowCard: { paddingHorizontal: 3, paddingVertical: spacing.xs, borderRadius: 6 },
  singleLine: { justifyContent: 'center', paddingVertical: 0 },
  narrowTitle: { fontSize: 10, lineHeight: 13 },
}));
