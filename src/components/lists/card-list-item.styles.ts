import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
