import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  pillSlot: { minHeight: sizes.pill },
  selfView: {
    position: 'absolute',
    right: spacing.lg,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.bubble,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  overVideo: { bottom: spacing.lg, width: '28%' },
  besideAvatar: { top: 0, width: '22%' },
}));
