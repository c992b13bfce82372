import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { themes } from '@/styles/theme';
import { radii, sizes, spacing } from '@/styles/tokens';

// The camera is dark in both themes.
const { colors } = themes.dark;

export const useStyles = createStyleHook(() => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  topBar: { justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  bottomBar: { justifyContent: 'space-between', minHeight: 128, paddingHorizontal: spacing.xl },
  roundButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  shutterRing: { padding: spacing.xs, borderWidth: 4, borderColor: colors.onFill, borderRadius: radii.full },
  shutter: { width: 60, height: 60, borderRadius: radii.full, backgroundColor: colors.onFill },
  disabled: { opacity: 0.4 },
}));
