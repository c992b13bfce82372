import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const THUMBNAIL_SIZE = 48;

export const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { height: 1, marginLeft: spacing.lg + THUMBNAIL_SIZE + spacing.md, backgroundColor: colors.border },
}));
