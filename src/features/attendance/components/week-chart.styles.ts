import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  chart: { padding: 14 },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  track: {
    justifyContent: 'flex-end',
    width: 24,
    height: 64,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.inputBackground,
  },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.primaryFill },
}));
