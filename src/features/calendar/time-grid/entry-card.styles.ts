import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  narrowCard: { paddingHorizontal: 1, paddingVertical: 3, borderRadius: 6 },
  singleLine: { justifyContent: 'center', paddingVertical: 0 },
  narrowTitle: { fontSize: 10, lineHeight: 13, letterSpacing: -0.3, paddingLeft: 1 },
}));
