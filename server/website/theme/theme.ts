import { colorsTuple, createTheme, darken, type MantineColorsTuple, rem } from '@mantine/core';
import classes from './theme.module.css';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens.ts';

// Mantine's components take their borders and backgrounds from these two scales.
const GRAY_SCALE: MantineColorsTuple = [
  LIGHT_COLORS['screen-background'],
  LIGHT_COLORS['input-background'],
  LIGHT_COLORS.border,
  LIGHT_COLORS.border,
  LIGHT_COLORS['control-border'],
  DARK_COLORS['text-muted'],
  LIGHT_COLORS['text-muted'],
  LIGHT_COLORS['text-muted'],
  LIGHT_COLORS.text,
  LIGHT_COLORS.text,
];
const DARK_SCALE: MantineColorsTuple = [
  DARK_COLORS.text,
  DARK_COLORS['text-muted'],
  DARK_COLORS['text-muted'],
  DARK_COLORS['text-muted'],
  DARK_COLORS.border,
  DARK_COLORS.border,
  DARK_COLORS['input-background'],
  DARK_COLORS.surface,
  DARK_COLORS['screen-background'],
  DARK_COLORS['screen-background'],
];

const MEDIUM_SIZE = { defaultProps: { size: 'md' } };

export const theme = createTheme({
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(15), lg: rem(16), xl: rem(20) },
  lineHeights: { md: '1.4' },
  headings: {
    sizes: {
      h1: { fontSize: rem(26), lineHeight: rem(32) },
      h2: { fontSize: rem(20), lineHeight: rem(26) },
      h3: { fontSize: rem(16), lineHeight: rem(22), fontWeight: '600' },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  radius: { xs: rem(4), sm: rem(8), md: rem(12), lg: rem(16), xl: rem(24) },
  defaultRadius: 'md',
  black: LIGHT_COLORS.text,
  primaryColor: 'primary',
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(LIGHT_COLORS[tone])])),
    gray: GRAY_SCALE,
    dark: DARK_SCALE,
  },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: { classNames: { message: classes.alertMessage } },
    Badge: { defaultProps: { variant: 'light' }, classNames: { root: classes.badge } },
    Button: { ...MEDIUM_SIZE, classNames: { loader: classes.buttonLoader } },
    Checkbox: { defaultProps: { radius: 'xs' }, classNames: { input: classes.choiceInput } },
    ColorInput: MEDIUM_SIZE,
    Drawer: { classNames: { title: classes.dialogTitle } },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.inputLabel, description: classes.inputMessage, error: classes.inputMessage },
    },
    Menu: { defaultProps: { shadow: 'md' }, classNames: { item: classes.menuItem } },
    Modal: {
      defaultProps: { centered: true, padding: 'lg', radius: 'lg' },
      classNames: { title: classes.dialogTitle },
    },
    MultiSelect: MEDIUM_SIZE,
    NumberInput: MEDIUM_SIZE,
    Overlay: { defaultProps: { color: darken(DARK_COLORS['screen-background'], 0.6) } },
    PasswordInput: MEDIUM_SIZE,
    // Mantine's default is the fill colour, which has too little contrast with a dark surface.
    Progress: { defaultProps: { color: 'var(--kontor-primary)' } },
    Radio: { classNames: { radio: classes.choiceInput } },
    Select: { defaultProps: { size: 'md', allowDeselect: false, checkIconPosition: 'right' } },
    TagsInput: MEDIUM_SIZE,
    Textarea: MEDIUM_SIZE,
    TextInput: MEDIUM_SIZE,
  },
});
