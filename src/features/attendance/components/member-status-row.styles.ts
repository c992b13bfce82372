import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 11 },
  content: { flexWrap: 'wrap', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
}));
