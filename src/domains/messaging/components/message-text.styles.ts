import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { BOLD_ITALIC_FONT_FAMILY, fontFamilies, ITALIC_FONT_FAMILY } from '@/styles/fonts';

export const useStyles = createStyleHook(({ colors }) => ({
  // Aligns right-to-left text by its own direction.
  text: { textAlign: 'auto' },
  accent: { color: colors.primary },
  link: { textDecorationLine: 'underline' },
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontFamily: ITALIC_FONT_FAMILY },
  boldItalic: { fontFamily: BOLD_ITALIC_FONT_FAMILY },
  strikethrough: { textDecorationLine: 'line-through' },
  mention: { fontFamily: fontFamilies.semibold },
  highlight: { fontFamily: fontFamilies.semibold, color: colors.text, backgroundColor: colors.warningTint },
}));
