import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.toastBackground,
  },
  video: { width: '100%', height: '100%' },
}));
