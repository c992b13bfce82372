import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  bubble: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: 8, backgroundColor: colors.text },
}));
