import interBold from '../../assets/fonts/Inter-Bold.ttf';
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

export const fontAssets = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
};
