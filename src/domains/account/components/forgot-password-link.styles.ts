import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  // Extends the touch target upwards, away from the input, without making the label's row taller.
  link: { paddingTop: spacing.xl, marginTop: -spacing.xl },
}));
