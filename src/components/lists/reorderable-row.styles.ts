import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  dragged: { zIndex: 1, backgroundColor: colors.inputBackground },
  divider: { position: 'absolute', top: 0, left: 14, right: 14, height: 1, backgroundColor: colors.border },
  handle: { paddingRight: spacing.xs },
}));
