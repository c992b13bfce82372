import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  avatars: { flexDirection: 'row', paddingRight: spacing.sm },
  avatar: { marginRight: -spacing.sm, borderRadius: radii.full, borderWidth: 2, borderColor: colors.surface },
}));
