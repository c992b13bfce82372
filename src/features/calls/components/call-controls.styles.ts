import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  roundButton: { flex: 1, alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  control: { width: 60, height: 60, backgroundColor: colors.border },
  answer: { width: 72, height: 72, backgroundColor: colors.callAnswer },
  decline: { width: 72, height: 72, backgroundColor: colors.callHangUp },
  switchedOn: { backgroundColor: colors.onFill },
  hangUpButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    borderRadius: radii.full,
    backgroundColor: colors.callHangUp,
  },
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
}));
