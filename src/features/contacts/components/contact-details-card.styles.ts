import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingLeft: 14, paddingVertical: spacing.md },
  cell: { width: '50%', gap: 2, paddingRight: 14 },
}));
