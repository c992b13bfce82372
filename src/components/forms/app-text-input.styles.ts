import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { typography } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  // The surrounding field draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
