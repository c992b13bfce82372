import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

const PILL_HEIGHT = 26;

export const PILL_HIT_SLOP = {
  top: (sizes.touchTarget - PILL_HEIGHT) / 2,
  bottom: (sizes.touchTarget - PILL_HEIGHT) / 2,
};

export const useStyles = createStyleHook(({ colors }) => ({
  picker: { justifyContent: 'space-between' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.button,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  optionEmoji: { fontSize: 24, lineHeight: 30 },
  // The pills overlap the bottom edge of their bubble.
  pills: { flexWrap: 'wrap', marginTop: -5, marginHorizontal: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
