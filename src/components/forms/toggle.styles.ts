import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { justifyContent: 'center', height: sizes.touchTarget, marginVertical: -spacing.sm },
  track: { width: 48, padding: 2, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.onFill },
}));
