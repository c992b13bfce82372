import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  form: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingTop: 56 },
}));
