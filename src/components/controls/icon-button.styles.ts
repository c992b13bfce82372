import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget, height: sizes.touchTarget },
  circle: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: radii.full },
  plain: {},
  muted: {},
  tinted: { backgroundColor: colors.inputBackground },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.35 },
}));
