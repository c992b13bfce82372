import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  header: { padding: spacing.sm, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.sm },
  // The padding equals a header's height, so that the logo has the same position on every screen.
  contentWithoutHeader: { flexGrow: 1, paddingTop: 56 },
}));
