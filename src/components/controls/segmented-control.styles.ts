import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  pillTrack: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.border },
  pillSelected: {
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  underlineTrack: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  underlineSelected: { paddingTop: 2, borderBottomWidth: 2, borderBottomColor: colors.primary },
}));
