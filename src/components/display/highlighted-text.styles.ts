import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { fontFamilies } from '@/styles/fonts';

export const useStyles = createStyleHook(({ colors }) => ({
  highlight: { fontFamily: fontFamilies.semibold, color: colors.text, backgroundColor: colors.warningTint },
}));
