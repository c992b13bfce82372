import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  identity: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  centered: { alignItems: 'center', justifyContent: 'center' },
  portrait: { marginBottom: spacing.md },
  rings: { position: 'absolute', inset: 0 },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.06 },
}));
