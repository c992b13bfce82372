/** Derives the widget's CSS variables from the company's colour, darkened as needed to carry white text. */
export function createBrandColors(color: string): Record<string, string> {
  if (!CSS.supports('color', 'lch(from red l c h)')) return { '--primary': color, '--primary-light': color };
  // LCH lightness determines the contrast. OKLCH does the lightening, because a blue lightened in LCH turns purple.
  return {
    '--primary': `lch(from ${color} min(l, 40) c h)`,
    '--primary-light': `lch(from oklch(from ${color} calc(l + 0.14) c h) min(l, 47) c h)`,
    '--primary-tint': `oklch(from ${color} 0.95 min(c, 0.025) h)`,
  };
}
