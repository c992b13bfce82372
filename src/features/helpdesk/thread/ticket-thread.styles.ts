import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  list: { flex: 1, backgroundColor: colors.screenBackground },
  content: { padding: spacing.lg },
  scrollingSummary: { margin: -spacing.lg, marginBottom: spacing.lg, backgroundColor: colors.surface },
  comment: { gap: 6, marginTop: spacing.sm },
  internalComment: { borderColor: colors.noteBackground, backgroundColor: colors.noteBackground },
  // The button keeps its full touch target without making the byline taller.
  menuButton: { margin: -10 },
  visibilitySwitch: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
