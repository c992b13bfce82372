const sharedColors = {
  onFill: '#FFFFFF',
  onFillMuted: '#F5F9FF',
  onFillTint: 'rgba(0, 0, 0, 0.22)',
  star: '#C77700',
  badge: '#D92D2D',
  gradientStart: '#00338D',
  gradientEnd: '#0A5FCB',
  gradientAccent: '#4DD4FF',
  gradientSuccess: '#4ADBA2',
  whatsapp: '#1DA851',
  email: '#6A3FC2',
  webchat: '#0087FF',
  toastAction: '#8FD3FF',
  callAnswer: '#0F8259',
  callHangUp: '#D92D2D',
  callScrim: 'rgba(21, 27, 46, 0.78)',
};

const lightColors = {
  ...sharedColors,
  screenBackground: '#F4F6FB',
  surface: '#FFFFFF',
  inputBackground: '#EDF0F7',
  border: '#E3E7F0',
  borderStrong: '#B8C0D4',
  text: '#1E2538',
  textMuted: '#5B6478',
  primaryFill: '#00338D',
  accent: '#0087FF',
  noteBackground: '#FFF8E3',
  toastBackground: '#1E2538',
  shadow: 'rgba(30, 37, 56, 0.14)',
  primary: '#00338D',
  primaryTint: '#E4EBFA',
  success: '#0B7350',
  successTint: '#E0F5EC',
  warning: '#955500',
  warningTint: '#FFF0D6',
  danger: '#C02626',
  dangerTint: '#FDE8E8',
  violet: '#6A3FC2',
  violetTint: '#EFE9FC',
  teal: '#0A6C80',
  tealTint: '#DDF3F7',
  neutral: '#5B6478',
  neutralTint: '#EDF0F7',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  screenBackground: '#151B2E',
  surface: '#1E2538',
  inputBackground: '#283049',
  border: '#2E3752',
  borderStrong: '#4C5778',
  text: '#F2F5FC',
  textMuted: '#A0A8C1',
  primaryFill: '#0A6FDB',
  accent: '#4DD4FF',
  noteBackground: '#353122',
  toastBackground: '#39436A',
  shadow: 'rgba(0, 0, 0, 0.4)',
  primary: '#6DB6FF',
  primaryTint: '#1B3357',
  success: '#4ADBA2',
  successTint: '#153B36',
  warning: '#FFC266',
  warningTint: '#41341F',
  danger: '#FF8F8F',
  dangerTint: '#452531',
  violet: '#C0A6FF',
  violetTint: '#322B58',
  teal: '#63D5EA',
  tealTint: '#163A49',
  neutral: '#A0A8C1',
  neutralTint: '#283049',
};

export type ColorName = keyof typeof lightColors;

/** A text colour that has a matching background, `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'teal' | 'neutral';

export interface Theme {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['name'], Theme> = {
  light: { name: 'light', colors: lightColors },
  dark: { name: 'dark', colors: darkColors },
};
