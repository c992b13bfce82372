export const TONES = ['primary', 'success', 'warning', 'danger', 'violet', 'teal', 'neutral'] as const;

/** A Mantine colour name. `variant="light"` draws it on its tint. */
export type Tone = (typeof TONES)[number];

/** Each key becomes the CSS variable `--kontor-<key>`. */
export const LIGHT_COLORS = {
  'screen-background': '#F4F6FB',
  surface: '#FFFFFF',
  'input-background': '#EDF0F7',
  border: '#E3E7F0',
  'control-border': '#C5CCDC',
  text: '#1E2538',
  'text-muted': '#5B6478',
  'primary-fill': '#00338D',
  accent: '#0087FF',
  primary: '#00338D',
  'primary-tint': '#E4EBFA',
  success: '#0B7350',
  'success-tint': '#E0F5EC',
  warning: '#955500',
  'warning-tint': '#FFF0D6',
  danger: '#C02626',
  'danger-tint': '#FDE8E8',
  violet: '#6A3FC2',
  'violet-tint': '#EFE9FC',
  teal: '#0A6C80',
  'teal-tint': '#DDF3F7',
  neutral: '#5B6478',
  'neutral-tint': '#EDF0F7',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  'screen-background': '#151B2E',
  surface: '#1E2538',
  'input-background': '#283049',
  border: '#2E3752',
  'control-border': '#465173',
  text: '#F2F5FC',
  'text-muted': '#A0A8C1',
  'primary-fill': '#0A6FDB',
  accent: '#4DD4FF',
  primary: '#6DB6FF',
  'primary-tint': '#1B3357',
  success: '#4ADBA2',
  'success-tint': '#153B36',
  warning: '#FFC266',
  'warning-tint': '#41341F',
  danger: '#FF8F8F',
  'danger-tint': '#452531',
  violet: '#C0A6FF',
  'violet-tint': '#322B58',
  teal: '#63D5EA',
  'teal-tint': '#163A49',
  neutral: '#A0A8C1',
  'neutral-tint': '#283049',
};
