import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primaryFill },
}));
