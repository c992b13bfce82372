/** Derives the widget's CSS variables from the company's colour, darkened as needed to carry white text. */
export function createBrandColors(color: string): Record<string, string> {
  if (!CSS.supports('color', 'lch(from red l c h)')) return { '--primary': color, '--primary-light': color };
  return {
    '--primary': `lch(from ${color} min(l, 40) c h)`,
    '--primary-light': `lch(from ${color} min(l + 15, 47) c h)`,
    '--primary-tint': `lch(from ${color} 94 min(c, 10) h)`,
  };
}
