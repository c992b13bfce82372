import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  player: { width: 248, maxWidth: '100%' },
  button: { alignItems: 'center', justifyContent: 'center', minWidth: sizes.touchTarget, height: sizes.touchTarget },
  playCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
  playCircleOnFill: { backgroundColor: colors.onFill },
  seekBar: { flex: 1, flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
  time: { marginLeft: spacing.xs, fontVariant: ['tabular-nums'] },
}));
