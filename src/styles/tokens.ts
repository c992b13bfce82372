import type { TextStyle } from 'react-native';
import { fontFamilies } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 12, bubble: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, chip: 34, pill: 22 } as const;

export const TRANSITION_DURATION_MS = 200;

export const typography = {
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  metricValue: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
