import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { BOLD_ITALIC_FONT_FAMILY, fontFamilies, ITALIC_FONT_FAMILY } from '@/styles/fonts';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  article: { paddingBottom: spacing.lg },
  // Larger and looser than the interface's text, for reading at length.
  prose: { fontSize: 17, lineHeight: 27, textAlign: 'auto' },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs, textAlign: 'auto' },
  listMarker: { minWidth: 22, textAlign: 'center' },
  quote: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontFamily: ITALIC_FONT_FAMILY },
  boldItalic: { fontFamily: BOLD_ITALIC_FONT_FAMILY },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
