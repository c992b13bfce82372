import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  media: { width: '100%', height: '100%' },
  download: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl * 2, paddingBottom: spacing.xxl * 2 },
}));
