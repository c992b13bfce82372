import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  separator: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  line: { flex: 1, height: 1, opacity: 0.25, backgroundColor: colors.primary },
}));
