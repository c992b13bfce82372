import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const CALL_BAR_HEIGHT = sizes.touchTarget;

export const useStyles = createStyleHook(({ colors }) => ({
  bar: { backgroundColor: colors.callAnswer },
  ended: { backgroundColor: colors.toastBackground },
  content: { height: CALL_BAR_HEIGHT, paddingHorizontal: spacing.lg },
  status: { maxWidth: '55%', fontVariant: ['tabular-nums'] },
}));
