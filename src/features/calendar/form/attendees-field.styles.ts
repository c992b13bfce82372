import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  // The touch target overlaps the row's padding, which aligns its icon with the chevron above.
  removeButton: { marginVertical: -spacing.xs, marginRight: -spacing.md },
}));
