import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  identity: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  centered: { alignItems: 'center', justifyContent: 'center' },
  portrait: { marginBottom: spacing.md },
  outerRing: { position: 'absolute', inset: 0, borderRadius: radii.full, backgroundColor: colors.callHalo },
  innerRing: { borderRadius: radii.full, backgroundColor: colors.callHalo },
  groupAvatar: { borderRadius: radii.full, backgroundColor: colors.tealTint },
}));
