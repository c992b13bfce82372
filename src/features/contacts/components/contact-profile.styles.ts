import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  profile: { paddingHorizontal: spacing.lg },
  name: { marginTop: spacing.sm },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  skeleton: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
}));
