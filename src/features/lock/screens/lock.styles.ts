import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  heading: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  title: { marginTop: spacing.xl },
  actions: { paddingHorizontal: spacing.sm },
}));
