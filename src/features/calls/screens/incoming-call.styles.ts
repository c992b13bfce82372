import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  actions: { padding: spacing.lg },
  secondaryAction: { minHeight: sizes.button },
}));
