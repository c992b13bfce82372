import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  hidden: { display: 'none' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    userSelect: 'none',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
    pointerEvents: 'none',
  },
  heldCircle: { transform: [{ scale: 1.35 }] },
  status: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  heldStatus: { marginRight: spacing.sm, paddingRight: spacing.lg },
  recordingDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.badge },
  time: { fontVariant: ['tabular-nums'] },
  cancelHint: { justifyContent: 'flex-end' },
}));
