import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: sizes.chip,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  outlined: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { maxWidth: 200, fontSize: 13, lineHeight: 18 },
}));
