import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interBoldItalic from '../../assets/fonts/Inter-BoldItalic.ttf';
import interItalic from '../../assets/fonts/Inter-Italic.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

/** One family per weight: Android does not select a weight within a font that is loaded at runtime. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** iOS does not slant a font that has no italic face. */
export const ITALIC_FONT_FAMILY = 'Inter-Italic';
export const BOLD_ITALIC_FONT_FAMILY = 'Inter-BoldItalic';

export const fontAssets = {
  [ITALIC_FONT_FAMILY]: interItalic,
  [BOLD_ITALIC_FONT_FAMILY]: interBoldItalic,
  [fontFamilies.regular]: interRegular,
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
};
