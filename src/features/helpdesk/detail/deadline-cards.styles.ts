import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  card: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingRight: spacing.sm },
  value: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
