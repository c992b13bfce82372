import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: 6 },
  reason: { maxWidth: 280, marginTop: -spacing.sm, textAlign: 'right', pointerEvents: 'none' },
}));
