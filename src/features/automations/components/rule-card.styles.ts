import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  content: { paddingHorizontal: 14, paddingTop: spacing.sm, paddingBottom: 2 },
  contentWithoutFooter: { paddingBottom: 14 },
  title: { flex: 1, justifyContent: 'center', minHeight: sizes.button, paddingVertical: spacing.xs },
}));
