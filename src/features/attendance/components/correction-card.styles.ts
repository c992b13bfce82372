import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.md },
  comparison: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.inputBackground },
  status: { flexWrap: 'wrap' },
}));
