import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, typography } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accent },
  input: {
    minHeight: sizes.button,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    textAlign: 'center',
  },
}));
