import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 6, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.noteBackground },
  // The button keeps its full touch target without making the byline taller.
  menuButton: { margin: -10 },
}));
