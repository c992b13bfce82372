import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { fontFamilies, ITALIC_FONT_FAMILY } from '@/styles/fonts';

export const useStyles = createStyleHook(({ colors }) => ({
  // Aligns right-to-left text by its own direction.
  text: { textAlign: 'auto' },
  accent: { color: colors.primary },
  link: { textDecorationLine: 'underline' },
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontFamily: ITALIC_FONT_FAMILY },
  strikethrough: { textDecorationLine: 'line-through' },
  mention: { fontFamily: fontFamilies.semibold },
  highlight: { fontFamily: fontFamilies.semibold, color: colors.text, backgroundColor: colors.warningTint },
}));
