import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexWrap: 'wrap' },
  // Five choices fill a line.
  choice: {
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
  },
  selectedChoice: { backgroundColor: colors.primaryFill },
}));
