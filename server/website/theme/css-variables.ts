import { type CSSVariablesResolver, darken } from '@mantine/core';
import { type Colors, DARK_COLORS, LIGHT_COLORS, type Tone, TONES } from './tokens.ts';

type Variables = Record<string, string>;

function buildToneVariables(colors: Colors, tone: Tone): Variables {
  // A fill carries white text, for which the dark theme's tones are too light.
  const fill = tone === 'primary' ? colors['primary-fill'] : LIGHT_COLORS[tone];
  const tint = colors[`${tone}-tint`];
  return {
    [`--mantine-color-${tone}-text`]: colors[tone],
    [`--mantine-color-${tone}-filled`]: fill,
    [`--mantine-color-${tone}-filled-hover`]: darken(fill, 0.15),
    [`--mantine-color-${tone}-light`]: tint,
    [`--mantine-color-${tone}-light-hover`]: darken(tint, 0.03),
    [`--mantine-color-${tone}-light-color`]: colors[tone],
    [`--mantine-color-${tone}-outline`]: colors[tone],
    [`--mantine-color-${tone}-outline-hover`]: tint,
  };
}

export function buildTokenVariables(colors: Colors): Variables {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--kontor-${name}`, value]));
}

function buildSchemeVariables(colors: Colors): Variables {
  return {
    ...buildTokenVariables(colors),
    ...Object.fromEntries(TONES.flatMap((tone) => Object.entries(buildToneVariables(colors, tone)))),
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors['text-muted'],
    '--mantine-color-placeholder': colors['text-muted'],
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-error': colors.danger,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-hover': colors['input-background'],
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors['control-border'],
  };
}

export function resolveCssVariables(): ReturnType<CSSVariablesResolver> {
  return { variables: {}, light: buildSchemeVariables(LIGHT_COLORS), dark: buildSchemeVariables(DARK_COLORS) };
}
