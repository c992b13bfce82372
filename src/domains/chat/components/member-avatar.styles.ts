import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  onlineDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: '32%',
    aspectRatio: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
}));
